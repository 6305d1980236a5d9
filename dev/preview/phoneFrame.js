import { createElement } from './createElement';

const MAX_PHONE_WIDTH = 500;

export function isWideWindow() {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in a phone-sized iframe, so that window dimensions match a phone's. */
export function showPhoneFrame() {
  const frame = createElement('iframe', {
    className: 'phone-frame',
    title: 'Tinkertray',
    src: window.location.href,
  });
  document.getElementById('root').append(frame);
}
