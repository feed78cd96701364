export { createFakePrinter as createBrowserPrinter } from '@/test/fakes/printer';
