import { Refusal } from '@fishing-permits/domain/api/refusal';
import type * as api from '@fishing-permits/domain/api/sellers';
import { VAT_CHOICES, vatChoiceOf } from '@fishing-permits/domain/schemas/seller';
import { checkEdit } from '../../http/edits.ts';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { publishSeller } from '../catalogue/publish-areas.ts';
import { readProblems } from '../payouts/read-payouts.ts';

export const getSeller: Action<typeof api.getSeller> = async ({ db }, { params: { orgId } }) => {
  const org = await db
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const areas = await db
    .selectFrom('areas')
    .select(['id', 'published'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('permitProducts')
            .select('id')
            .whereRef('areaId', '=', 'areas.id')
            .where('active', '=', true),
        )
        .as('hasProduct'),
    )
    .where('orgId', '=', orgId)
    .orderBy('updatedAt', 'desc')
    .execute();
  return {
    ...org,
    vat: vatChoiceOf(org),
    firstAreaId: areas[0]?.id ?? null,
    hasProduct: areas.some(({ hasProduct }) => hasProduct),
    hasPublished: areas.some(({ published }) => published),
    problemCount: (await readProblems(db, orgId)).filter(({ kind }) => kind !== 'lost_dispute')
      .length,
  };
};

export const saveSellerSettings: Action<typeof api.saveSellerSettings> = (
  { db, now },
  { params: { orgId }, body, caller },
) =>
  db.transaction().execute(async (trx) => {
    const org = await trx
      .selectFrom('organizations')
      .selectAll()
      .where('id', '=', orgId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (!checkEdit(body, { ...org, vat: vatChoiceOf(org) })) return {};
    const { name, vat } = body;
    // The name goes into the subject of mail to buyers.
    if (org.status === 'suspended' && name !== org.name) throw new Refusal('seller_not_approved');
    await trx
      .updateTable('organizations')
      .set({ name, ...VAT_CHOICES[vat] })
      .where('id', '=', orgId)
      .execute();
    await recordEvent(trx, {
      orgId,
      actorId: caller.userId,
      action: 'settings_changed',
      subject: name,
      note: `${VAT_CHOICES[vat].vatRate} %`,
      happenedAt: now(),
    });
    await publishSeller(trx, orgId);
    return {};
  });
