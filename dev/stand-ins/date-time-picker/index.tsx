import type { DateTimePicker } from '@/services/date-time-picker';

import { MonthCalendar } from './month-calendar';
import { TimeWheels } from './time-wheels';

/** The native picker renders nothing in a browser. */
export const dateTimePickerStandIn: DateTimePicker = {
  presentation: 'inline',
  Picker: (props) => (props.mode === 'date' ? <MonthCalendar {...props} /> : <TimeWheels {...props} />),
};
