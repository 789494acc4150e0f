import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import type { EvidenceDef, StepAnswers, TemplateStep } from "@domain/checklist";
import { getFailedChecks } from "@domain/checks";
import type { Mark } from "@domain/drawing";

import type { EvidenceWrite } from "../../src/schemas/evidence";
import { buildAnswers } from "./answers";
import type { OrderPlan } from "./orderPlans";
import { drawEvidence } from "./pictures/evidencePictures";
import { drawSubject } from "./pictures/subjects";
import { PICTURE_SIZE } from "./pictures/svg";
import type { SeedFile, SeedFiles } from "./seedFiles";

const SAMPLE_CLIP = readFileSync(new URL("../../../dev/media/clip.mp4", import.meta.url));
const SAMPLE_CLIP_DURATION_MS = 4000;
const STEP_DURATION_MS = 8 * 60_000;

// prettier-ignore
const FAULT_MARKS: Mark[] = [
  { tool: "circle", points: [[0.32, 0.24], [0.72, 0.76]] },
  { tool: "arrow", points: [[0.1, 0.1], [0.34, 0.32]] },
];

interface SeedEvidence {
  id: string;
  sha256: string;
  /** The photo, or the still of a video. */
  picture: SeedFile;
  body: EvidenceWrite;
}

/** What the technician recorded in one complete step. */
export interface SeedStep {
  step: TemplateStep;
  answers: StepAnswers;
  evidence: SeedEvidence[];
  updatedAt: string;
}

async function buildEvidence(
  files: SeedFiles,
  plan: OrderPlan,
  { step, answers, updatedAt }: Omit<SeedStep, "evidence">,
  slot: EvidenceDef,
  itemIndex: number,
): Promise<SeedEvidence> {
  const { asset } = plan;
  const sharedFields = {
    woId: plan.id,
    stepId: step.id,
    slotId: slot.id,
    mediaType: slot.mediaType,
    lat: asset.site.lat,
    lng: asset.site.lng,
    capturedAt: new Date(
      Date.parse(updatedAt) - (slot.minCount - itemIndex) * 60_000,
    ).toISOString(),
    updatedAt,
  };

  if (slot.mediaType === "video") {
    const picture = await files.addPicture(drawSubject(asset.subject, asset.paint));
    const { remotePath, sha256 } = await files.addFile(SAMPLE_CLIP, "video/mp4");
    const video = {
      remotePath,
      posterPath: picture.remotePath,
      durationMs: SAMPLE_CLIP_DURATION_MS,
    };
    return { id: randomUUID(), sha256, picture, body: { ...sharedFields, ...video } };
  }

  const picture = await files.addPicture(drawEvidence(slot.id, itemIndex, asset, answers.values));
  const showsFault =
    itemIndex === slot.minCount - 1 && getFailedChecks([step], [answers]).length > 0;
  const photo = { remotePath: picture.remotePath, marks: showsFault ? FAULT_MARKS : [] };
  return {
    id: randomUUID(),
    sha256: picture.sha256,
    picture,
    body: { ...sharedFields, ...photo, ...PICTURE_SIZE },
  };
}

/** Fills the plan's complete steps with answers and the required evidence. */
export function buildSteps(
  files: SeedFiles,
  plan: OrderPlan,
  steps: readonly TemplateStep[],
): Promise<SeedStep[]> {
  return Promise.all(
    steps.slice(0, plan.completeStepCount).map(async (step, stepIndex) => {
      const updatedAtMs = plan.startedAt.getTime() + (stepIndex + 1) * STEP_DURATION_MS;
      const result = {
        step,
        answers: buildAnswers(step, plan),
        updatedAt: new Date(updatedAtMs).toISOString(),
      };
      const evidence = step.evidence.flatMap((slot) =>
        Array.from({ length: slot.minCount }, (_, itemIndex) =>
          buildEvidence(files, plan, result, slot, itemIndex),
        ),
      );
      return { ...result, evidence: await Promise.all(evidence) };
    }),
  );
}
