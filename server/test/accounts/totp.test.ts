import { Secret } from "otpauth";
import { describe, expect, it } from "vitest";

import { findTotpStep, formatOtpauthUri } from "../../src/modules/twoFactor/totp";

const RFC_SECRET = Secret.fromLatin1("12345678901234567890").base32;

// RFC 6238, appendix B, SHA-1. A 6-digit code is the last 6 digits of the 8-digit one.
const RFC_VECTORS = [
  { unixTime: 59, step: 0x1, code: "94287082" },
  { unixTime: 1111111109, step: 0x23523ec, code: "07081804" },
  { unixTime: 1111111111, step: 0x23523ed, code: "14050471" },
  { unixTime: 1234567890, step: 0x273ef07, code: "89005924" },
  { unixTime: 2000000000, step: 0x3f940aa, code: "69279037" },
  { unixTime: 20000000000, step: 0x27bc86aa, code: "65353130" },
];

describe("findTotpStep", () => {
  it.each(RFC_VECTORS)("accepts the RFC 6238 vector at $unixTime", ({ unixTime, step, code }) => {
    expect(findTotpStep(RFC_SECRET, code.slice(-6), new Date(unixTime * 1000))).toBe(step);
  });

  it.each([-30, 30])("accepts a code when the clock is off by %i s", (offsetSeconds) => {
    const now = new Date((1234567890 + offsetSeconds) * 1000);

    expect(findTotpStep(RFC_SECRET, "005924", now)).toBe(0x273ef07);
  });

  it.each([-60, 60])("rejects a code when the clock is off by %i s", (offsetSeconds) => {
    const now = new Date((1234567890 + offsetSeconds) * 1000);

    expect(findTotpStep(RFC_SECRET, "005924", now)).toBeNull();
  });

  it("rejects six characters that are not ASCII digits", () => {
    expect(findTotpStep(RFC_SECRET, "００５９２４", new Date(1234567890_000))).toBeNull();
  });
});

describe("formatOtpauthUri", () => {
  it("escapes the account label", () => {
    const uri = formatOtpauthUri(RFC_SECRET, "a+b&c@example.com");

    expect(uri).toContain("otpauth://totp/Torquemark:a%2Bb%26c%40example.com?");
  });
});
