/** Names that break code which treats text as SQL, a pattern, a template or UTF-16 units. */
export const UNUSUAL_NAMES = [
  '19" O\'Brien',
  '100%_',
  '🚀 GPU',
  '{{name}} $t(common.save)',
  '架'.repeat(80),
];
