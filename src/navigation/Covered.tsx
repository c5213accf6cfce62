import type { PropsWithChildren, ReactNode } from 'react';

export type CoveredProps = PropsWithChildren<{ tab?: boolean }>;

/** A phone takes a covered screen out of reach by itself. */
export const Covered = ({ children }: CoveredProps): ReactNode => children;
