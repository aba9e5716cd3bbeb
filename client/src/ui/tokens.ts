export * from '@fishing-permits/domain/tokens';
