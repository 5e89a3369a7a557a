import { useState } from 'react';
import { MINUTE_MS } from '../../../common/units';
import type { SensorMode } from '../../../src/shared/types/driveSensor';
import { MONTEVIDEO_ROUTES } from '../../simulation/montevideoRoutes';
import { parseTrace } from '../../traces/parseTrace';
import type { DrivePlayer } from '../DrivePlayer';
import { selectBrowserFiles } from '../selectBrowserFiles';

interface DriveSectionProps {
  player: DrivePlayer;
  sensorMode: SensorMode;
}

function readTraceText(file: File): Promise<string> {
  return file.name.endsWith('.gz')
    ? new Response(
        file.stream().pipeThrough(new DecompressionStream('gzip')),
      ).text()
    : file.text();
}

export function DriveSection({ player, sensorMode }: DriveSectionProps) {
  const [traceStatus, setTraceStatus] = useState('');

  async function playTraceFile() {
    const [file] = await selectBrowserFiles();
    if (!file) {
      return;
    }
    try {
      const { samples, errors } = parseTrace(await readTraceText(file));
      player.parkCar();
      await player.playSamples(samples);
      const hint = samples.some(sample => sample.type === 'activity')
        ? ''
        : ' It has no activity samples, so only "Start recording" records it.';
      setTraceStatus(
        `${file.name}: ${samples.length} samples, ${errors.length} malformed lines.${hint}`,
      );
    } catch (error) {
      setTraceStatus(`${file.name} is unreadable: ${error}`);
    }
  }

  return (
    <section>
      <h2>Simulated car · sensor {sensorMode}</h2>
      <label>
        Route
        <select
          value={player.routeIndex}
          onChange={event => (player.routeIndex = Number(event.target.value))}
        >
          {MONTEVIDEO_ROUTES.map((route, index) => (
            <option key={route.name} value={index} label={route.name} />
          ))}
        </select>
      </label>
      <label>
        Playback rate: {player.playbackRate}×
        <input
          type="range"
          min={1}
          max={60}
          value={player.playbackRate}
          onChange={event => (player.playbackRate = event.target.valueAsNumber)}
        />
      </label>
      <progress aria-label="Playback progress" value={player.progress} />
      <div className="buttons">
        <button
          className="primary"
          onClick={() =>
            player.isPlaying ? player.parkCar() : player.playSelectedRoute()
          }
        >
          {player.isPlaying ? 'Park the car' : 'Simulate drive'}
        </button>
        <button onClick={playTraceFile}>Trace file…</button>
        <button onClick={() => player.skipTime(10 * MINUTE_MS)}>
          Skip 10 min
        </button>
      </div>
      {traceStatus && <p>{traceStatus}</p>}
    </section>
  );
}
