export function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}
