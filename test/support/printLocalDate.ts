// Prints the local day of the instant in its first argument, in the time zone of this process.
import { getCalendarDate } from '@/src/shared/lib/calendar';
import { convertToIsoDate } from '@/src/shared/lib/isoDate';

const isoDate = convertToIsoDate(new Date(process.argv[2]!));
console.log(JSON.stringify({ isoDate, solarHijri: getCalendarDate(isoDate, 'solarHijri') }));
