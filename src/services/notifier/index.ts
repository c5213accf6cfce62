import type { Notifier } from './Notifier';
import { createPhoneNotifier } from './phoneNotifier';

export const notifier: Notifier = createPhoneNotifier();
