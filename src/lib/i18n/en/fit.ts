export const fit = {
  verdict: { OK: 'OK', Caution: 'Caution', NG: 'NG' },
  side: { front: 'Front', rear: 'Rear' },
  clearance: { front: 'Front clearance', rear: 'Rear clearance' },
  clearanceSummary: 'Front {{front}} · Rear {{rear}} mm',
  railSpacing: 'Rail spacing',
  cableKind: { power: 'Power', fiber: 'Fiber', dac: 'DAC', aoc: 'AOC', lan: 'LAN' },
  mounting: {
    bothRails: 'Both rails',
    railKit: 'Rail kit',
    singleRail: { front: 'Front rail only', rear: 'Rear rail only' },
    reversed: 'Reversed',
  },
  part: {
    device: 'Device',
    frontProtrusion: 'Protrusion Pf',
    rearProtrusion: 'Protrusion Pr',
    railKit: 'Rail kit',
    power: 'Power cable',
    fiber: 'Fiber cable',
    dac: 'DAC cable',
    aoc: 'AOC cable',
    lan: 'LAN cable',
  },
  limit: {
    none: 'Nothing protrudes',
    part: '{{part}} takes {{length}} mm',
    railKit: 'Rail kit reaches {{length}} mm',
  },
  reason: {
    fits: 'Fits with the {{margin}} mm margin',
    fitsWithoutMargin: 'Fits, with no margin set',
    checkMounting: 'Clearances are fine. Check the mounting.',
    overrun: {
      front: '{{part}} is {{length}} mm past the front limit',
      rear: '{{part}} is {{length}} mm past the rear limit',
    },
    belowMargin: {
      front: 'Front is {{length}} mm short of the margin',
      rear: 'Rear is {{length}} mm short of the margin',
    },
    belowKitRange: 'Rails are {{length}} mm too close for the rail kit',
    aboveKitRange: 'Rails are {{length}} mm too far apart for the rail kit',
  },
  note: {
    deviceTooShort: {
      front: 'Device does not reach front rail',
      rear: 'Device does not reach rear rail',
    },
    belowKitRange: 'Rail kit is {{length}} mm too long',
    aboveKitRange: 'Rail kit is {{length}} mm too short',
  },
  unchecked: {
    powerCable: 'Power cable not checked',
    railKit: 'Rail kit not checked',
    kitDepth: 'Kit depth not checked',
    withPowerCable: {
      railKit: 'Power cable and rail kit not checked',
      kitDepth: 'Power cable and kit depth not checked',
    },
  },
};
