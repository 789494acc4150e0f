import { parseFieldInput, validateFieldValue } from "@/domain/fieldValidation";
import { parseDecimal } from "@/domain/numberParsing";
import { isStorableText, toStorableText } from "@/domain/text";
import { buildField } from "@/test/support/checklists";

describe("parseDecimal", () => {
  it.each([
    ["12,5", 12.5],
    [" 12.5 ", 12.5],
    ["-18,5", -18.5],
    ["\u221218.5", -18.5],
    [",5", 0.5],
    ["12.", 12],
    ["-0", 0],
  ])("field case: reads %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(["1,2,3", "12abc", "1,234.5", "1 234", "1e3", "0x10", "-", "Infinity"])(
    "field case: rejects %j",
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe("validateFieldValue", () => {
  it.each([
    [{ min: 0, max: 50, unit: "V" }, 80, "Value must be between 0 and 50 V"],
    [{ min: 0, unit: "V" }, -1, "Value must be at least 0 V"],
    [{ max: 50 }, 51, "Value must be at most 50"],
  ])("names the range %j that %d is outside of", (range, value, message) => {
    expect(validateFieldValue(buildField(range), value)).toEqual({ isValid: false, message });
  });

  it.each([0, 50])("accepts the bound %d", (value) => {
    expect(validateFieldValue(buildField({ min: 0, max: 50 }), value).isValid).toBe(true);
  });

  it("accepts a number outside the pass range", () => {
    const field = buildField({ min: 0, max: 12, passMin: 7, passMax: 8.5 });

    expect(validateFieldValue(field, 9).isValid).toBe(true);
  });

  it("rejects a choice that is not one of the options", () => {
    const field = buildField({ type: "choice", options: ["Good", "Worn"] });

    expect(validateFieldValue(field, "Cracked").isValid).toBe(false);
  });
});

describe("parseFieldInput", () => {
  it.each(["", "   "])("field case: treats %j as no answer", (input) => {
    expect(parseFieldInput(buildField({ type: "text" }), input)).toEqual({ state: "empty" });
  });

  it("field case: treats 0 as an answer", () => {
    expect(parseFieldInput(buildField(), "0")).toEqual({ state: "valid", value: 0 });
  });

  it("field case: treats No as an answer", () => {
    expect(parseFieldInput(buildField({ type: "bool" }), false)).toEqual({
      state: "valid",
      value: false,
    });
  });
});

describe("storable text", () => {
  it("allows an emoji", () => {
    expect(isStorableText("Leak 💧 温度")).toBe(true);
  });

  it("loses only a NUL character and half of an emoji", () => {
    expect(toStorableText(`a\0💧${"💧".slice(0, 1)}`)).toBe("a💧");
  });
});
