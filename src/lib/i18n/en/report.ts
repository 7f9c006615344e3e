export const report = {
  cablesHeading: 'Cables (connector + bend)',
  cable: { front: '{{kind}}, front', rear: '{{kind}}, rear' },
  noCables: 'None entered',
  orientation: 'Orientation',
  faceSide: { front: 'Faces the front', rear: 'Faces the rear' },
  kitRange: 'Kit spacing',
  notChecked: 'Not checked',
  notes: 'Notes',
  verdict: 'Verdict',
  scaleNote: 'Depth is drawn to scale; height is not.',
  clearanceNote: 'Clearances are for the rail positions above.',
};
