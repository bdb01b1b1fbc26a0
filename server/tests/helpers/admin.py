import re

from fastapi.testclient import TestClient

from landfall.admin.agents import save_agent

AGENT_EMAIL = "agent@landfall.example"
AGENT_PASSWORD = "correct horse battery"


class AgentBrowser(TestClient):
    """Keeps cookies, follows redirects and submits forms with the page's CSRF token."""

    def submit(self, path, **fields):
        csrf_token = re.search(r'name="csrf_token" value="(\w+)"', self.get("/admin").text)[1]
        return self.post(f"/admin/{path}", data={"csrf_token": csrf_token, **fields})

    def sign_in(self, email=AGENT_EMAIL, password=AGENT_PASSWORD):
        return self.submit("sign-in", email=email, password=password)


def create_agent(context, password=AGENT_PASSWORD):
    with context.database.begin() as session:
        save_agent(session, AGENT_EMAIL, password)


def read_page_text(response):
    return " ".join(re.sub(r"<[^>]+>", " ", response.text).split())
