/** `count` is the key in a result of `getContentCounts`. */
export const CONTENT_KINDS = [
  { name: 'parts', count: 'partCount', icon: 'hardware-chip-outline' },
  { name: 'bins', count: 'binCount', icon: 'file-tray-outline' },
  { name: 'categories', count: 'categoryCount', icon: 'pricetags-outline' },
  { name: 'projects', count: 'projectCount', icon: 'construct-outline' },
  { name: 'photos', count: 'photoCount', icon: 'image-outline' },
];

export function hasContent(counts) {
  return CONTENT_KINDS.some((kind) => counts[kind.count] > 0);
}
