export const SheetPage = Object.freeze({
  MENU: 'MENU',
  IMPORT: 'IMPORT',
  UPLOAD: 'UPLOAD',
});

export const IMPORT_MUTATION_KEY = ['importAdif'];
