import { printAsync } from 'expo-print';

import type { Printer } from '../printer';

export const expoPrinter: Printer = { printHtml: (html) => printAsync({ html }) };
