import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../../db/tables.ts';

/** The checks of a user's licenses. Whoever showed a forged code with their number was somebody else. */
export function checksOfLicenses(
  userId: string,
): (eb: ExpressionBuilder<Tables, 'inspectionLogs'>) => Expression<SqlBool> {
  return (eb) => {
    const ownCards = eb.selectFrom('licenses').select('licenses.cardNumber').where('userId', '=', userId);
    return eb('cardNumber', 'in', ownCards).and('serverResult', '<>', 'not_found');
  };
}
