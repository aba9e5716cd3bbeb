export const issuingErrors = {
  not_a_member_list: [415, 'The file is neither CSV nor xlsx.'],
  no_name_column: [422, 'No column is headed Namn, or Förnamn and Efternamn.'],
  ambiguous_columns: [422, 'Two columns are headed as the same name.'],
  no_members: [422, 'There is nobody below the headings.'],
  too_many_members: [413, 'The list has more rows than the limit.'],
  seller_not_approved: [409, 'Only an approved seller issues licenses, or renames a holder.'],
  license_not_in_force: [409, 'The license is revoked.'],
  start_is_fixed: [409, 'Only a start that is still to come can be moved, and never a season’s.'],
  not_issued_by_board: [409, 'Only a license that the board issued can be reissued.'],
} as const;
