export const saved = {
  search: 'Search saved checks',
  namePlaceholder: 'Rack or location',
  empty: {
    title: 'No saved checks',
    body: 'Save a check to keep its figures and verdict for a survey or a proposal.',
    action: 'Start a check',
  },
  noMatchesBody: 'Try part of the check’s name or its device.',
  rename: 'Rename',
  rowActions: 'Actions for {{name}}',
  deleteBody: 'This cannot be undone.',
  exportDescription_one: 'A survey summary of {{count}} listed check',
  exportDescription_other: 'A survey summary of {{count}} listed checks',
};
