export const isTextEntry = element => element.matches('input, textarea');

export const isControl = element =>
  element.matches('button, a, [role][tabindex="0"]');

export const isInDialog = element =>
  element.closest('[aria-modal="true"]') !== null;
