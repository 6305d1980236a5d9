import { ROUTES } from '../../navigation/routes';

/** The ways to add parts, in the "+" menu and the empty state. Texts are under `parts.sources`. */
export const PART_SOURCES = [
  { name: 'manual', icon: 'create-outline', route: ROUTES.partEdit },
  { name: 'retailerLink', icon: 'link-outline', route: ROUTES.retailerLink },
  { name: 'import', icon: 'document-text-outline', route: ROUTES.import },
];
