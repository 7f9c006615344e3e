export const diagram = {
  side: { front: 'FRONT', rear: 'REAR' },
  door: { front: 'Front door', rear: 'Rear door' },
  deviceFace: 'Face',
  description: {
    summary:
      'Side view of a rack {{rackDepth}} mm deep with rails at {{frontRail}} mm and {{rearRail}} mm, holding a {{deviceDepth}} mm device {{orientation}}: {{details}}.',
    orientation: { front: 'that faces the front', rear: 'that faces the rear' },
    clearance: '{{label}} {{length}} mm, {{verdict}}',
    separator: '; ',
  },
};
