// Generated from the migrations by `npm run tables`. Do not edit.
/* oxlint-disable max-lines */
import type { Generated, GeneratedAlways } from 'kysely';
import type { ColumnContents } from './column-contents.ts';
import type { Json, Timestamp, WithDefault } from './columns.ts';

export interface Tables {
  areaFiles: {
    id: Generated<string>;
    areaId: string;
    title: string;
    url: string;
    mimeType: string;
    sizeBytes: number;
  };
  areaSpecies: {
    areaId: string;
    speciesId: string;
    presence: 'common' | 'occasional' | 'rare';
  };
  areas: {
    id: Generated<string>;
    orgId: string;
    name: string;
    municipality: string;
    county: string;
    description: string;
    rules: string;
    translations: WithDefault<Json<ColumnContents['areas.translations']>>;
    center: Json<ColumnContents['areas.center']> | null;
    boundary: Json<ColumnContents['areas.boundary']> | null;
    photos: WithDefault<Json<ColumnContents['areas.photos']>>;
    catchReporting: Generated<'off' | 'optional' | 'required'>;
    catchTotals: WithDefault<Json<ColumnContents['areas.catchTotals']>>;
    published: Generated<boolean>;
    updatedAt: WithDefault<Timestamp>;
  };
  articles: {
    id: Generated<string>;
    title: string;
    summary: string;
    body: string;
    translations: WithDefault<Json<ColumnContents['articles.translations']>>;
    imageUrl: string | null;
    publishedAt: Timestamp;
  };
  auditEvents: {
    id: GeneratedAlways<number>;
    orgId: string;
    actorId: string | null;
    action: ColumnContents['auditEvents.action'];
    subject: string;
    note: string | null;
    happenedAt: Timestamp;
  };
  catalogueEntries: {
    feed: 'catalogue' | 'area_details';
    id: string;
    kind: 'area' | 'species' | 'article';
    counter: number;
    document: Json<ColumnContents['catalogueEntries.document']> | null;
    version: Generated<number>;
  };
  catchReports: {
    id: string;
    userId: string | null;
    licenseId: string | null;
    areaId: string;
    date: string;
    method: 'spinning' | 'jigging' | 'fly' | 'float' | 'ice' | 'trolling' | 'other' | null;
    hoursFished: number | null;
    catches: Json<ColumnContents['catchReports.catches']>;
  };
  completedTasks: {
    name: string;
  };
  currentSnapshots: {
    productId: string;
    snapshotId: string;
  };
  dailySales: {
    orgId: string;
    day: string;
    areaId: string;
    status: string;
    count: number;
    sumOre: number;
  };
  dailyTakings: {
    orgId: string;
    day: string;
    productId: string;
    ore: number;
  };
  debts: {
    paymentId: string;
    holderName: string | null;
    unsentOre: number;
    waitingOre: Generated<number>;
    tries: Generated<number>;
    retryAt: Timestamp | null;
    isTold: Generated<boolean>;
    createdAt: Timestamp;
    licenseId: string | null;
    owed: Json<ColumnContents['debts.owed']>;
  };
  deletedUsers: {
    id: string;
  };
  demoMail: {
    id: string;
    position: GeneratedAlways<number>;
    recipient: string;
    subject: string;
    text: string;
    fileNames: string[];
    sentAt: Timestamp;
  };
  demoSms: {
    licenseId: string;
    recipient: string;
    text: string;
    sentAt: Timestamp;
  };
  earlierRevisions: {
    licenseId: string;
    revision: number;
    validFrom: Timestamp;
    validTo: Timestamp;
    replacedAt: Timestamp;
  };
  emailCodes: {
    email: string;
    seed: string;
    tries: Generated<number>;
    expiresAt: Timestamp;
    isLong: Generated<boolean>;
    purpose: string;
  };
  erasedAddresses: {
    digest: string;
    erasedAt: Timestamp;
  };
  inspectionLogs: {
    id: string;
    inspectorId: string | null;
    orgId: string;
    cardNumber: string;
    result: 'valid' | 'not_yet_valid' | 'expired' | 'not_found' | 'wrong_org' | 'revoked';
    serverResult: 'valid' | 'not_yet_valid' | 'expired' | 'not_found' | 'wrong_org' | 'revoked';
    wasOffline: boolean;
    checkedAt: Timestamp;
    lat: number | null;
    lon: number | null;
    note: string | null;
    misdatedAs: Timestamp | null;
  };
  installation: {
    onlyRow: Generated<boolean>;
    mode: 'demo' | 'serve';
    epoch: Generated<string>;
  };
  invitations: {
    id: Generated<string>;
    orgId: string;
    senderId: string | null;
    email: string;
    role: 'inspector' | 'admin';
    expiresAt: Timestamp;
    tokenDigests: string[];
    isPaused: Generated<boolean>;
    acceptedBy: string | null;
  };
  issuedLicenses: {
    licenseId: string;
    batchId: string;
    email: string | null;
    tokenDigest: string | null;
    listedAs: string | null;
  };
  knownNetworks: {
    digest: string;
    userId: string;
    expiresAt: Timestamp;
  };
  licenseChanges: {
    licenseId: string;
    orgId: string;
    counter: number;
  };
  licenses: {
    id: Generated<string>;
    cardNumber: string;
    userId: string | null;
    orgId: string;
    areaId: string;
    productId: string;
    snapshotId: string;
    holderName: string;
    holderSearch: string;
    holderPhone: string | null;
    companions: Generated<string[]>;
    answer: string | null;
    validFrom: Timestamp;
    validTo: Timestamp;
    pricePaidOre: number;
    refundedOre: Generated<number>;
    paymentRef: string | null;
    status: 'pending' | 'paid' | 'revoked';
    revision: Generated<number>;
    qrPayload: string | null;
    qrCode: string | null;
    codeHashes: Generated<string[]>;
    hasReported: Generated<boolean>;
    recentChecks: WithDefault<Json<ColumnContents['licenses.recentChecks']>>;
    createdAt: Timestamp;
    orderId: string;
    line: number;
    timing: Json<ColumnContents['licenses.timing']> | null;
    passEdition: number | null;
  };
  localPayments: {
    id: string;
    account: string;
    amountOre: number;
    sealedOrder: string | null;
    state: Generated<ColumnContents['localPayments.state']>;
    declineReason: ColumnContents['localPayments.declineReason'] | null;
    cardNumber: string | null;
    paidAt: Timestamp | null;
    refunds: WithDefault<Json<ColumnContents['localPayments.refunds']>>;
    changedAt: Timestamp;
  };
  moneyRows: {
    id: GeneratedAlways<number>;
    orgId: string;
    paymentId: string;
    kind: 'sale' | 'fee' | 'refund' | 'dispute';
    amountOre: number;
    vatOre: number;
    vatRate: 0 | 6 | 25;
    feeTo: 'provider' | 'platform' | null;
    reference: string;
    bookedAt: Timestamp;
    isByHand: Generated<boolean>;
    licenseId: string | null;
  };
  orders: {
    id: Generated<string>;
    orgId: string;
    channel: 'online' | 'board';
    userId: string | null;
    email: string | null;
    language: Generated<ColumnContents['orders.language']>;
    buyerName: string | null;
    receiptNumber: string | null;
    requestId: string | null;
    requestDigest: string | null;
    createdAt: Timestamp;
    isConfirmed: Generated<boolean>;
    networkDigest: string | null;
  };
  orgMemberships: {
    userId: string;
    orgId: string;
    role: 'inspector' | 'admin';
  };
  organizations: {
    id: Generated<string>;
    name: string;
    orgNumber: string;
    status: Generated<'applied' | 'active' | 'suspended'>;
    active: GeneratedAlways<boolean>;
    isSample: Generated<boolean>;
    vatRate: Generated<0 | 6 | 25>;
    vatExemption: 'non_profit' | 'small_turnover' | null;
    payoutAccount: string | null;
    takesPayments: Generated<boolean>;
    offersSwish: Generated<boolean>;
    bookAccounts: WithDefault<Json<ColumnContents['organizations.bookAccounts']>>;
    createdAt: WithDefault<Timestamp>;
    caughtUpAt: WithDefault<Timestamp>;
    isDisconnected: Generated<boolean>;
    takesSwish: Generated<boolean>;
    paysOut: Generated<boolean>;
    restoredAt: Timestamp | null;
    mustCheckRestore: Generated<boolean>;
    repairBegunAt: Timestamp | null;
    repairFrom: Timestamp | null;
    salesWait: GeneratedAlways<boolean>;
  };
  paymentReturns: {
    reference: string;
    paymentId: string;
    orgId: string;
    kind: 'refund' | 'repayment' | 'dispute';
    amountOre: number;
    status: 'waiting' | 'pending' | 'completed' | 'undone';
    createdAt: Timestamp;
    shares: Json<ColumnContents['paymentReturns.shares']>;
  };
  payments: {
    id: Generated<string>;
    orderId: string;
    orgId: string;
    amountOre: number;
    vatRate: Generated<0 | 6 | 25>;
    account: string | null;
    providerRef: string | null;
    status: 'open' | 'paid' | 'cancelled' | 'returning' | 'returned';
    createdAt: Timestamp;
    refundLockKey: string | null;
    refundLockedUntil: Timestamp | null;
    paidWith: 'card' | 'swish' | 'apple_pay' | 'google_pay' | null;
    holdsShares: Generated<boolean>;
  };
  permitProducts: {
    id: Generated<string>;
    areaId: string;
    position: GeneratedAlways<number>;
    name: string;
    kind: Generated<'hours' | 'days' | 'season'>;
    durationHours: number | null;
    durationDays: number | null;
    season: Json<ColumnContents['permitProducts.season']> | null;
    buyerChoosesHour: Generated<boolean>;
    closedPeriods: WithDefault<Json<ColumnContents['permitProducts.closedPeriods']>>;
    dailyQuota: number | null;
    maxCompanions: Generated<number>;
    condition: string | null;
    question: string | null;
    translations: WithDefault<Json<ColumnContents['permitProducts.translations']>>;
    priceOre: number;
    currency: Generated<ColumnContents['permitProducts.currency']>;
    active: Generated<boolean>;
  };
  pointsOfInterest: {
    id: Generated<string>;
    areaId: string;
    name: string;
    kind: 'parking' | 'launch' | 'shelter' | 'other';
    lat: number;
    lon: number;
  };
  queuedMail: {
    id: Generated<string>;
    recipient: string;
    subject: string;
    text: string;
    language: ColumnContents['queuedMail.language'];
    permitId: string | null;
    queuedAt: Timestamp;
    expiresAt: WithDefault<Timestamp>;
  };
  rateCounters: {
    key: string;
    count: number;
    resetsAt: Timestamp;
  };
  reportReminders: {
    licenseId: string;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    expiresAt: Timestamp;
  };
  signUps: {
    email: string;
    passwordHash: string | null;
    displayName: string;
    language: ColumnContents['signUps.language'];
    requestedAt: Timestamp;
  };
  smsMessages: {
    licenseId: string;
    firstTriedAt: Timestamp | null;
    providerRef: string | null;
  };
  snapshots: {
    id: string;
    seller: Json<ColumnContents['snapshots.seller']>;
    area: Json<ColumnContents['snapshots.area']>;
    product: Json<ColumnContents['snapshots.product']>;
    areaName: GeneratedAlways<string>;
    version: Generated<number>;
  };
  species: {
    id: Generated<string>;
    fishbaseSpecCode: number;
    commonNameSv: string;
    commonNameEn: string;
    commonNameDe: string;
    latinName: string;
    otherNames: string[];
    description: string;
    identification: string;
    habitat: string;
    season: string;
    methods: string;
    protection: string;
    translations: WithDefault<Json<ColumnContents['species.translations']>>;
    imageUrl: string;
    maxLengthCm: number;
    maxWeightGrams: number;
  };
  syncCounters: {
    scope: string;
    value: number;
  };
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    displayName: string;
    language: Generated<ColumnContents['users.language']>;
    isOperator: Generated<boolean>;
    createdAt: WithDefault<Timestamp>;
  };
}
