/** A phone runs one copy of the app, so nothing else writes its data. */
export const onWriteElsewhere =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
