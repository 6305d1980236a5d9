import { ROUTES } from '../../navigation/routes';

/** The ways to add parts, in the "+" menu and the empty state. Texts are under `parts.sources`. */
export const PART_SOURCES = [
  { name: 'manual', icon: 'create-outline', route: ROUTES.partEdit },
  { name: 'retailerLink', icon: 'link-outline', route: ROUTES.retailerLink },
  { name: 'cloud', icon: 'cloud-download-outline', route: ROUTES.cloudParts },
  { name: 'import', icon: 'document-text-outline', route: ROUTES.import },
];
