export const geometry = {
  rail: { front: 'front rail', rear: 'rear rail' },
  mountingHint: {
    bothRails:
      'The device itself rests on both rails, so it must be at least as deep as the rail spacing.',
    railKit: 'Kit depth is optional: from the {{rail}} to the end of the kit or its cable arm.',
    singleRail: 'Held by its ears on the {{rail}}, so the rail spacing does not matter.',
  },
  reversedHint: 'The device faces the rear door',
  addCable: 'Add cable',
  cable: 'Cable {{number}}',
  cableKind: 'Cable type',
  removeCable: 'Remove cable {{number}}',
  cableRemoved: 'Cable removed',
  rackSide: 'Rack side',
  swapSide: 'Moves the cable to the other side',
  presetHint: 'Typical – check the datasheet',
  noCables: 'A plug and its bend often need more room than the handles. Add the power cable first.',
  cableLimit: 'The limit is {{limit}} cables. Only the longest on each side changes the result.',
};
