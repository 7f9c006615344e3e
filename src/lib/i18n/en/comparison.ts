export const comparison = {
  title: 'Check together',
  okCount_one: '{{okCount}} of {{count}} device OK',
  okCount_other: '{{okCount}} of {{count}} devices OK',
  chartTitle: {
    front: 'Front rail positions that are OK for each device',
    rear: 'Rear rail positions that are OK for each device',
  },
  chartRail: 'Rail shown',
  noRange: 'None with this rail alone',
  rowRange: '{{name}}: OK from {{min}} mm to {{max}} mm',
  legend: { common: 'OK for all', current: 'Now at {{position}} mm' },
  nameSeparator: ' and ',
  advice: {
    commonRange: {
      front:
        'All fit with the front rail from {{min}} mm ({{minName}}) to {{max}} mm ({{maxName}}).',
      rear: 'All fit with the rear rail from {{min}} mm ({{minName}}) to {{max}} mm ({{maxName}}).',
    },
    commonPosition: {
      front: 'All fit with the front rail at exactly {{position}} mm ({{names}}).',
      rear: 'All fit with the rear rail at exactly {{position}} mm ({{names}}).',
    },
    moveBothRails:
      'Move the front rail to {{front}} mm and the rear rail to {{rear}} mm. From there, one rail at a time:',
    checkMounting:
      '{{name}} is shorter than the rail spacing. On a rail kit, or held by its ears? Say how it mounts.',
    spacingConflict:
      'No rail spacing suits both: {{minName}} needs at least {{min}} mm, and {{maxName}} at most {{max}} mm.',
    needsDepth_one:
      '{{names}} fits at no rail position. A usable depth of {{depth}} mm would fit all.',
    needsDepth_other:
      '{{names}} share no rail position. A usable depth of {{depth}} mm would fit all.',
  },
  moveTo: 'Move to {{position}}',
  margin: 'Margin {{margin}} mm',
  openInChecker: 'Opens this device in the Checker',
  noRack: {
    title: 'Enter a rack first',
    body: 'These devices are checked against the usable depth and rails in the Checker.',
    action: 'Go to the Checker',
  },
  noDevices: {
    title: 'No devices selected',
    body: 'The selected devices are no longer in the library.',
  },
};
