/** RxDB reports a row that it could not write, where a caller needs a rejection. */
export function checkWritten({ error }: { error: { status: number }[] }): void {
  if (error[0]) throw new Error(`The store refused a write with status ${error[0].status}`);
}
