import backup from './backup.json';
import bins from './bins.json';
import build from './build.json';
import categories from './categories.json';
import common from './common.json';
import exportTexts from './export.json';
import importTexts from './import.json';
import labels from './labels.json';
import library from './library.json';
import parts from './parts.json';
import photos from './photos.json';
import projects from './projects.json';
import retailer from './retailer.json';
import scan from './scan.json';
import settings from './settings.json';
import sharing from './sharing.json';
import shopping from './shopping.json';
import startup from './startup.json';
import stock from './stock.json';
import validation from './validation.json';

export const de = {
  backup,
  bins,
  build,
  categories,
  common,
  export: exportTexts,
  import: importTexts,
  labels,
  library,
  parts,
  photos,
  projects,
  retailer,
  scan,
  settings,
  sharing,
  shopping,
  startup,
  stock,
  validation,
};
