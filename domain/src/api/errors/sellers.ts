export const sellerErrors = {
  org_number_taken: [409, 'Another seller has that organization number.'],
  too_many_applications: [409, 'You have several applications waiting already.'],
  only_admin: [409, 'A seller must keep at least one admin.'],
  link_spent: [410, 'The link has been used or withdrawn, or has expired.'],
} as const;
