import type { JSX } from "hono/jsx/jsx-runtime";

import { formatClipDuration } from "@domain/displayText";
import { getMarkPath, getMarkStrokeWidth, type Size } from "@domain/drawing";

import type { SharedEvidence } from "../queries";
import { getMediaUrl } from "./format";
import { Timestamp } from "./Timestamp";

/** For a photo of unknown size. The overlay stretches to the photo, so marks keep their position. */
const DEFAULT_PHOTO_SIZE: Size = { width: 1600, height: 1200 };
/** A white outline keeps a mark visible on a photo of the same color. */
const OUTLINE_WIDTH_RATIO = 1.6;
const COORDINATE_DECIMAL_COUNT = 4;
const SHORT_HASH_LENGTH = 12;

interface EvidenceFigureProps {
  evidence: SharedEvidence;
  hint: string;
}

function MarkOverlay({ evidence }: { evidence: SharedEvidence }): JSX.Element {
  const { width, height, marks } = evidence;
  const size = width && height ? { width, height } : DEFAULT_PHOTO_SIZE;
  const pathData = marks.map((mark) => getMarkPath(mark, size)).join("");
  const strokeWidth = getMarkStrokeWidth(size);
  return (
    <svg viewBox={`0 0 ${size.width} ${size.height}`} preserveAspectRatio="none" aria-hidden="true">
      <path d={pathData} class="outline" stroke-width={strokeWidth * OUTLINE_WIDTH_RATIO} />
      <path d={pathData} stroke-width={strokeWidth} />
    </svg>
  );
}

function Photo({ evidence, hint }: EvidenceFigureProps): JSX.Element {
  const url = getMediaUrl(evidence.remotePath);
  return (
    <a class="photo" href={url}>
      <img
        src={url}
        alt={hint}
        width={evidence.width ?? undefined}
        height={evidence.height ?? undefined}
        loading="lazy"
      />
      {evidence.marks.length > 0 && <MarkOverlay evidence={evidence} />}
    </a>
  );
}

function Video({ evidence, hint }: EvidenceFigureProps): JSX.Element {
  const { remotePath, posterPath } = evidence;
  return (
    <video
      src={getMediaUrl(remotePath)}
      poster={posterPath ? getMediaUrl(posterPath) : undefined}
      preload={posterPath ? "none" : "metadata"}
      aria-label={hint}
      controls
      playsinline
    />
  );
}

function formatLocation({ lat, lng }: SharedEvidence): string {
  if (lat === null || lng === null) return "no location";
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

function getOriginalLinkLabel({ mediaType, marks, durationMs }: SharedEvidence): string {
  if (mediaType === "photo") return marks.length > 0 ? "Original without marks" : "Original photo";
  return durationMs === null
    ? "Original video"
    : `Original video (${formatClipDuration(durationMs)})`;
}

export function EvidenceFigure({ evidence, hint }: EvidenceFigureProps): JSX.Element {
  const Media = evidence.mediaType === "photo" ? Photo : Video;
  return (
    <figure>
      <Media evidence={evidence} hint={hint} />
      <figcaption>
        <strong>{hint}</strong>
        <p class="muted">
          <Timestamp value={evidence.capturedAt} /> · {formatLocation(evidence)}
        </p>
        <p class="muted" title={evidence.sha256}>
          SHA-256 {evidence.sha256.slice(0, SHORT_HASH_LENGTH)}
        </p>
        <a href={getMediaUrl(evidence.remotePath)}>{getOriginalLinkLabel(evidence)}</a>
      </figcaption>
    </figure>
  );
}
