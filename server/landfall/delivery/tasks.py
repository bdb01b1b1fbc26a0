from landfall.context import AppContext
from landfall.delivery import erasure, profiles, provisioning
from landfall.delivery.back_office import build_invalid_profile_mail
from landfall.delivery.jobs import DeliverOrder, ReportInvalidProfile, RevokeEsim
from landfall.esims.service import ReplaceProfile
from landfall.jobs.registry import handle_job


@handle_job(DeliverOrder)
def deliver_order(context: AppContext, job: DeliverOrder) -> None:
    provisioning.deliver_order(context, job.order_id)


@handle_job(ReplaceProfile)
def replace_profile(context: AppContext, job: ReplaceProfile) -> None:
    profiles.replace_profile(context, job.esim_id)


@handle_job(ReportInvalidProfile)
def report_invalid_profile(context: AppContext, job: ReportInvalidProfile) -> None:
    context.providers.mail.send_mail(build_invalid_profile_mail(context.settings, job))


@handle_job(RevokeEsim)
def revoke_esim(context: AppContext, job: RevokeEsim) -> None:
    erasure.revoke_esim(context, job.esim_id)
