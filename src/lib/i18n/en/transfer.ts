export const transfer = {
  file: {
    empty: 'This file is empty. Choose another file.',
    tooLarge: 'This file is larger than the {{limit}} MB limit. Choose a smaller file.',
    notUtf8:
      'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.',
    noHeader:
      'This file is not a device list. Choose a CSV file with the columns vendor, model, depth_mm, front_protrusion_mm and rear_protrusion_mm, or export the library to get a template.',
    noDataRows: 'This file has a header but no devices. Add one row for each device below it.',
    missingColumns_one: 'The column {{columns}} is missing. Add it, or check its spelling.',
    missingColumns_other: 'The columns {{columns}} are missing. Add them, or check their spelling.',
    duplicateColumns: 'These columns hold the same field: {{columns}}. Keep only one of them.',
    unsupportedUnit:
      'Lengths must be in millimetres, but this file says “{{text}}”. Convert the values and change the unit to mm.',
    misspelledColumn:
      'The column “{{header}}” looks like a misspelling of {{expectedHeader}}. Correct the heading, or delete the column if it means something else.',
    truncatedCsv:
      'This file ends in the middle of line {{lineNumber}}. Save or copy the file again, or complete that line.',
    unbalancedQuote:
      'A quotation mark on line {{lineNumber}} is not closed, so the file may be cut short. Save or copy the file again, or correct that line.',
    secondHeader:
      'Line {{lineNumber}} starts another table with different columns. Save each table as its own file.',
    notBackup:
      'This file is not a RackGauge backup. Choose the .json file that you backed up from Settings.',
    truncatedBackup: 'This backup is incomplete. Copy the file again, or choose another backup.',
    corruptBackup:
      'This backup is damaged or has been edited. Choose the original file or another backup.',
    newerVersion: 'This backup is from a newer version of RackGauge. Update the app and try again.',
    backupTooLarge:
      'The backup would be larger than the {{limit}} MB that can be restored. Export old checks as CSV, delete them and try again.',
    invalidDevice:
      'Device {{recordNumber}} of the backup is not valid. Check the library on the phone that it comes from and back up again.',
    invalidCheck:
      'Saved check {{recordNumber}} of the backup is not valid. Check the saved checks on the phone that it comes from and back up again.',
  },
  row: {
    invalidField: '{{message}} (found “{{value}}”)',
    unknownMounting:
      '{{label}} must be “both rails”, “rail kit” or “single rail” (found “{{value}}”)',
    unknownBoolean: '{{label}} must be “yes” or “no” (found “{{value}}”)',
    unusedKitValue:
      '{{label}} is “{{value}}”, but the mounting is not a rail kit. Clear the cell or set the mounting to “rail kit”',
    railContradictsReversed:
      '{{label}} “{{value}}” does not match the reversed column. Set reversed to “yes” for the rear rail or “no” for the front rail',
    invalidCable:
      '{{label}} must be written like “power 50+45 | dac 40+30 rear”, with the kinds power, fiber, dac, aoc or lan (found “{{value}}”)',
    ambiguousCableSide:
      'The side in “{{value}}” is unclear on a device mounted from the rear. Write “face” or “back” for the end of the device that the cable leaves',
    tooManyCables: 'A device holds {{limit}} cables at most (found {{cableCount}})',
    tooManyCells:
      'More cells than the header ({{cellCount}} instead of {{headerCount}}). Remove the extra separator, or put quotation marks around a value such as "750,5"',
    tooFewCells:
      'Fewer cells than the header ({{cellCount}} instead of {{headerCount}}). Give every column a cell, even an empty one',
    duplicateRow: 'Repeats line {{otherLineNumber}}',
    repeatedName:
      'Line {{otherLineNumber}} has the same vendor and model. Keep one of the rows or change a model name',
    ambiguousName:
      '{{deviceCount}} devices in the library have this vendor and model. Rename one, or export the library and edit the row that has its id',
  },
  rounding: '{{label}} “{{value}}” was rounded to {{length}} mm',
  survey: {
    lengthHeader: '{{label}} (mm)',
    date: 'Date',
    verdict: 'Verdict',
    reason: 'Reason',
    sideVerdict: { front: 'Front verdict', rear: 'Rear verdict' },
    spacingNote: 'Rail spacing note',
    unchecked: 'Not checked',
    yes: 'Yes',
    no: 'No',
  },
};
