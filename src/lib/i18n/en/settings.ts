export const settings = {
  language: 'Language',
  defaultMargin: 'Default safety margin',
  defaultMarginScope: 'For new checks',
  appearance: 'Appearance',
  appearanceOption: { system: 'System', light: 'Light', dark: 'Dark' },
  data: 'Your data',
  dataStatement:
    'Your data is not in the phone’s own backups and does not follow you to a new phone. Take it along as a file.',
  backup: 'Back up to a file',
  recordCounts: '{{devices}}, {{checks}}',
  listsUnavailable: 'Your data could not be loaded. Tap Retry in Library or Saved first.',
  unreadableRecords_one: '{{count}} entry could not be read and will not be in the backup.',
  unreadableRecords_other: '{{count}} entries could not be read and will not be in the backup.',
  restore: {
    open: 'Restore from a file',
    description: 'Adds to what is on this phone',
    title: 'Restore this backup?',
    body: 'Made on {{date}}. Nothing on this phone is deleted; where both have an entry, the later edit is kept.',
    devices: 'Devices',
    checks: 'Saved checks',
    mergeCounts: '{{addedCount}} new · {{updatedCount}} updated · {{keptCount}} unchanged',
    confirm: 'Restore',
    done: 'Backup restored',
    settingsFailed: 'Devices and checks were restored, but the settings could not be saved',
  },
  offlineStatement:
    'Works offline only. Your data stays on this phone and is never sent to a server.',
};
