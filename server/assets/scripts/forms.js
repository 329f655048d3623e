const BUSY_SELECTOR = '[aria-busy="true"]';

document.addEventListener('input', event => {
  event.target.form?.toggleAttribute('data-dirty', true);
});

document.addEventListener('submit', event => {
  if (event.target.querySelector(BUSY_SELECTOR)) {
    event.preventDefault();
  }
  event.submitter?.setAttribute('aria-busy', 'true');
});

// The back-forward cache restores a page with its submit button still busy.
window.addEventListener('pageshow', () => {
  document.querySelector(BUSY_SELECTOR)?.removeAttribute('aria-busy');
});

window.addEventListener('beforeunload', event => {
  const hasUnsavedChanges = document.querySelector(
    '[data-warn-unsaved]:is([data-dirty], :has([aria-invalid]))',
  );
  if (hasUnsavedChanges && !document.querySelector(BUSY_SELECTOR)) {
    event.preventDefault();
  }
});

document
  .querySelector('[data-select-all]')
  ?.addEventListener('click', event => {
    for (const checkbox of document.getElementsByName(
      event.target.dataset.selectAll,
    )) {
      checkbox.checked = true;
    }
  });

document.querySelector('[aria-invalid]')?.focus();
