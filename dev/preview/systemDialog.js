import { createElement } from './createElement';

/**
 * Covers the app as another app or a system sheet would. `content` is text or an element.
 * Resolves when the user returns to the app.
 */
export function showSystemDialog(title, content) {
  const dialog = createElement('dialog', { className: 'system-dialog', ariaLabel: title });
  dialog.append(
    createElement('h1', { textContent: title }),
    typeof content === 'string' ? createElement('p', { textContent: content }) : content,
    createElement('button', { textContent: 'Return to app', onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
