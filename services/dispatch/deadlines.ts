import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";

const WORKDAY_END_HOUR = 17;

export interface DeadlinePreset {
  label: string;
  deadline: Date;
}

/** Returns the end of the working day that is `dayCount` days ahead, in the device's time zone. */
export function getWorkdayEnd(nowMs: number, dayCount: number): Date {
  return setHours(startOfDay(addDays(nowMs, dayCount)), WORKDAY_END_HOUR);
}

/** Leaves out "Today" once the working day has ended. */
export function listDeadlinePresets(nowMs: number): DeadlinePreset[] {
  return [
    { label: "In 2 hours", deadline: startOfMinute(addHours(nowMs, 2)) },
    { label: "Today", deadline: getWorkdayEnd(nowMs, 0) },
    { label: "Tomorrow", deadline: getWorkdayEnd(nowMs, 1) },
    { label: "In 3 days", deadline: getWorkdayEnd(nowMs, 3) },
    { label: "In a week", deadline: getWorkdayEnd(nowMs, 7) },
  ].filter(({ deadline }) => deadline.getTime() > nowMs);
}
