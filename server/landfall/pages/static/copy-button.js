// A copy button stays hidden where the clipboard is unavailable. Its text is selectable instead.
for (const button of document.querySelectorAll('[data-copy]')) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = button.dataset.copiedLabel;
  });
}
