import type { DeviceImportPlan } from '../../lib/import-export/planDeviceImport';

export const REVIEW_CATEGORIES = ['new', 'updated', 'rejected', 'rounded'] as const;

export type ReviewCategory = (typeof REVIEW_CATEGORIES)[number];

export type ReviewItem =
  | { type: 'device'; row: DeviceImportPlan['newRows'][number] }
  | { type: 'error'; row: DeviceImportPlan['errors'][number] }
  | { type: 'rounding'; row: DeviceImportPlan['roundings'][number] };

export type ReviewGroups = Record<ReviewCategory, ReviewItem[]>;

export function groupReviewItems(plan: DeviceImportPlan): ReviewGroups {
  return {
    new: plan.newRows.map(row => ({ type: 'device', row })),
    updated: plan.updatedRows.map(row => ({ type: 'device', row })),
    rejected: plan.errors.map(row => ({ type: 'error', row })),
    rounded: plan.roundings.map(row => ({ type: 'rounding', row })),
  };
}

/** The review opens on the category that most needs attention. */
export function getInitialCategory(groups: ReviewGroups): ReviewCategory {
  if (groups.rejected.length > 0) return 'rejected';
  return groups.updated.length > 0 ? 'updated' : 'new';
}
