export const ROUTES = {
  tabs: 'Tabs',
  parts: 'Parts',
  projects: 'Projects',
  library: 'Library',
  settings: 'Settings',

  /** `{ binId }` or `{ categoryId }` */
  partCollection: 'PartCollection',
  /** `{ partId }` */
  partDetail: 'PartDetail',
  /** `{ partId }` to edit; `{ draft }` or nothing for a new part */
  partEdit: 'PartEdit',
  /** `{ partId }` */
  partHistory: 'PartHistory',
  /** `{ projectId }` to import a project's parts list; nothing for the inventory */
  import: 'Import',
  retailerLink: 'RetailerLink',
  scan: 'Scan',

  bins: 'Bins',
  /** `{ binId }` to start with one bin selected; nothing for all */
  binLabels: 'BinLabels',
  categories: 'Categories',

  /** `{ projectId }` */
  projectDetail: 'ProjectDetail',
  /** `{ projectId, segment? }` to edit; nothing for a new project */
  projectEdit: 'ProjectEdit',
  /** `{ projectId }` */
  build: 'Build',
  shoppingList: 'ShoppingList',

  /** `{ cloudId }` */
  libraryProject: 'LibraryProject',
  cloudParts: 'CloudParts',
  myShared: 'MyShared',
  hiddenAuthors: 'HiddenAuthors',

  backup: 'Backup',
  about: 'About',
  licenses: 'Licenses',
};
