/** Something the person who ran the command can mend. It is printed plainly, with no stack. */
export class StartupError extends Error {}
