import { formatClipDuration, getInitials } from "@/domain/displayText";
import {
  formatDate,
  formatDateTime,
  formatDeadline,
  formatDuration,
  formatTime,
} from "@/utils/formatDate";
import {
  formatByteProgress,
  formatByteSize,
  formatCount,
  formatMeasurement,
  formatRange,
} from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

const NOW_MS = new Date(2027, 9, 12, 12, 0).getTime();

describe("formatDeadline", () => {
  it("says how long ago a missed deadline was", () => {
    expect(formatDeadline(new Date(2027, 9, 12, 10, 0), NOW_MS)).toBe("2 h overdue");
  });

  it("never counts an overdue deadline in seconds", () => {
    expect(formatDeadline(NOW_MS - 1000, NOW_MS)).toBe("1 min overdue");
  });

  it("gives the time of a deadline later today", () => {
    const deadline = new Date(2027, 9, 12, 16, 0);

    expect(formatDeadline(deadline, NOW_MS)).toBe(`Today ${formatTime(deadline)}`);
  });

  it("calls the next calendar day tomorrow, even when it is under 24 hours away", () => {
    expect(formatDeadline(new Date(2027, 9, 13, 0, 30), NOW_MS)).toBe("Tomorrow");
  });
});

describe("dates", () => {
  it("leaves out the current year", () => {
    expect(formatDate(new Date(2027, 2, 3), NOW_MS)).not.toContain("2027");
  });

  it("names any other year", () => {
    expect(formatDate(new Date(2026, 2, 3), NOW_MS)).toContain("2026");
  });

  it("names the day before as yesterday", () => {
    expect(formatDateTime(new Date(2027, 9, 11, 23, 0), NOW_MS)).toMatch(/^yesterday at /);
  });
});

describe("durations", () => {
  it.each([
    [30_000, "30 s"],
    [59_800, "1 min"],
    [600_000, "10 min"],
    [3_590_000, "1 h"],
    [259_200_000, "3 days"],
  ])("rounds %d ms to %s", (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });

  it("shows a clip's length as minutes and seconds", () => {
    expect(formatClipDuration(65_200)).toBe("1:05");
  });
});

describe("numbers", () => {
  it("shows a measurement without grouping or rounding", () => {
    expect(formatMeasurement(12345.6789, "rpm")).toMatch(/^12345[.,]6789 rpm$/);
  });

  it.each([
    [0, 50, "0 to 50 V"],
    [0, undefined, "at least 0 V"],
    [undefined, 50, "at most 50 V"],
    [undefined, undefined, null],
  ])("describes the range from %s to %s as %s", (min, max, expected) => {
    expect(formatRange(min, max, "V")).toBe(expected);
  });

  it.each([
    [0, "0 photos"],
    [1, "1 photo"],
    [2, "2 photos"],
  ])("counts %d as %s", (count, expected) => {
    expect(formatCount(count, "photo")).toBe(expected);
  });

  it.each([
    [0, "0 B"],
    [18_400_000, "18 MB"],
    [2_000_000_000, "2 GB"],
  ])("shows %d bytes as %s", (byteCount, expected) => {
    expect(formatByteSize(byteCount)).toBe(expected);
  });

  it("shows upload progress in the unit of the total", () => {
    expect(formatByteProgress(11_000_000, 18_000_000)).toBe("11 of 18 MB");
  });
});

describe("text", () => {
  it.each([
    ["Demo Night Technician", "DT"],
    [" admin ", "A"],
    ["", ""],
  ])("abbreviates %j as %j", (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });

  it("joins only the details that are present", () => {
    expect(joinDetails("#1042", null, "", "Motor inspection")).toBe("#1042 · Motor inspection");
  });
});
