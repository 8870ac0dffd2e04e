import { type ReactElement, useState } from 'react';
import { projectCoordinate } from '../../../src/utils/geodesy';
import { DEMO_CENTER } from '../../demo/demoArea';
import { parseGpsLog } from '../../parseGpsLog';
import type { Preview } from '../createPreview';
import { type GpsState, WALKING_SPEED_MPS } from '../gpsSimulator';
import { Choice, Row, Section } from './controls';

const BEARINGS_DEG = { N: 0, E: 90, S: 180, W: 270 };
const WALK_DISTANCE_M = 5000;

export function GpsSection({ preview }: { preview: Preview }): ReactElement {
  const { gps, state } = preview;
  const { position, accuracyM, signal } = state.gps;
  const [speedMps, setSpeedMps] = useState(WALKING_SPEED_MPS);
  const [logError, setLogError] = useState('');

  async function playLog(file: File): Promise<void> {
    setLogError('');
    const fixes = parseGpsLog(await file.text());
    const startMs = fixes[0]?.timeMs ?? 0;
    gps.playFixes(fixes.map(fix => ({ ...fix, offsetMs: fix.timeMs - startMs })));
  }

  return (
    <Section title="GPS">
      <Row label="Position">
        <output>
          {position.lat.toFixed(5)}, {position.lon.toFixed(5)}
        </output>
      </Row>
      <Row label="Move to">
        <button onClick={() => gps.moveTo(preview.getMapCenter())}>Map center</button>
        <button onClick={() => gps.moveTo(DEMO_CENTER)}>Schultz Pass</button>
      </Row>
      <Row label="Walk">
        {Object.entries(BEARINGS_DEG).map(([caption, bearingDeg]) => (
          <button
            key={caption}
            onClick={() =>
              gps.walkPath([projectCoordinate(position, bearingDeg, WALK_DISTANCE_M)], speedMps)
            }
          >
            {caption}
          </button>
        ))}
        <button onClick={() => gps.walkPath([preview.getMapCenter()], speedMps)}>
          To map center
        </button>
        <button disabled={!gps.isPlaying()} onClick={() => gps.moveTo(position)}>
          Stop
        </button>
      </Row>
      <Row label="Compass">
        <input
          type="range"
          aria-label="Magnetic heading"
          min={0}
          max={359}
          defaultValue={0}
          onChange={({ target }) => preview.services.compass.emitHeading(target.valueAsNumber)}
        />
      </Row>
      <Choice
        label="Speed"
        options={{ Stalk: 0.4, Walk: WALKING_SPEED_MPS, Drive: 12 }}
        value={speedMps}
        onChange={setSpeedMps}
      />
      <Choice
        label="Accuracy"
        options={{ '5 m': 5, '15 m': 15, '40 m': 40, '100 m': 100 }}
        value={accuracyM}
        onChange={value => gps.configure({ accuracyM: value })}
      />
      <Choice<GpsState['signal']>
        label="Signal"
        options={{ Fix: 'fix', Searching: 'searching', 'Services off': 'servicesOff' }}
        value={signal}
        onChange={value => gps.configure({ signal: value })}
      />
      <Row label="Play a log">
        <input
          type="file"
          accept=".csv"
          aria-label="GPS log"
          onChange={({ target }) =>
            target.files?.[0] && playLog(target.files[0]).catch(error => setLogError(error.message))
          }
        />
      </Row>
      {logError && <p role="alert">{logError}</p>}
    </Section>
  );
}
