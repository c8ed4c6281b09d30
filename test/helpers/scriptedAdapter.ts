import { createNodeDependencies } from '../../dev/node/createNodeDependencies';
import { createElm327, type Elm327Options, type PidData } from '../../dev/simulation/vehicle/elm327';
import { createMemoryLink, type MemoryLink, type TimedChunk } from '../../dev/simulation/vehicle/memoryLink';
import { REPLY_LATENCY_MS } from '../../dev/simulation/vehicle/simulatedAdapter';
import type { TimeSource } from '../../src/services/clock/clock';
import { createTransport } from '../../src/services/obd/transport/obdTransport';

export const PETROL_CAR_PIDS: PidData = { '04': '33', '05': '7B', '0C': '1AF8', '2F': '99', '5C': '88', '5E': '0096' };
export const PETROL_CAR_READINGS = {
  rpm: 1726,
  loadPct: 20,
  coolantC: 83,
  oilC: 96,
  fuelLevelPct: 60,
  consumptionLph: 7.5,
};

/** A string arrives after the usual latency, an empty array is silence, and undefined keeps `defaultReply`. */
export type Script = (command: string, defaultReply: string) => string | TimedChunk[] | undefined;

export interface ScriptedAdapterOptions extends Pick<Elm327Options, 'multiPid'> {
  pids?: PidData;
  script?: Script;
  /** Without it, every attempt succeeds. */
  openResult?: 'rejects' | 'hangs';
}

/** An ELM327 with fixed values, whose replies a test can replace at any time, and which records what it receives. */
function createScriptedAdapter(timeSource: TimeSource, options: ScriptedAdapterOptions = {}) {
  const adapter = {
    /** Null while the ignition is off. */
    pids: (options.pids ?? PETROL_CAR_PIDS) as PidData | null,
    script: options.script,
    openResult: options.openResult,
    commands: [] as string[],
    attemptTimesMs: [] as number[],
    links: [] as MemoryLink[],

    /** Replaces the reply to the next command that matches `pattern`. */
    replyOnce(pattern: RegExp, reply: string | TimedChunk[]) {
      const previousScript = adapter.script;
      adapter.script = (command, defaultReply) => {
        if (!pattern.test(command)) return previousScript?.(command, defaultReply);
        adapter.script = previousScript;
        return reply;
      };
    },

    createTransport() {
      const answerCommand = createElm327({ multiPid: options.multiPid, getPidData: () => adapter.pids });
      const link = createMemoryLink(timeSource, (command) => {
        adapter.commands.push(command);
        const defaultReply = answerCommand(command);
        const reply = adapter.script?.(command, defaultReply) ?? defaultReply;
        return typeof reply === 'string' ? [{ text: reply, delayMs: REPLY_LATENCY_MS }] : reply;
      });
      adapter.links.push(link);
      adapter.attemptTimesMs.push(timeSource.getMonotonicTimeMs());
      return createTransport({
        ...link,
        open(listener) {
          if (adapter.openResult === 'rejects') return Promise.reject(new Error('Connection refused.'));
          return adapter.openResult === 'hangs' ? new Promise(() => {}) : link.open(listener);
        },
      });
    },
  };
  return adapter;
}

/** The usual stand-ins, with a scripted adapter in place of the simulated car. */
export function createScriptedDependencies(
  options: ScriptedAdapterOptions = {},
  dependencies = createNodeDependencies(),
) {
  const adapter = createScriptedAdapter(dependencies.timeSource, options);
  return {
    adapter,
    dependencies: { ...dependencies, obd: { ...dependencies.obd, createTransport: adapter.createTransport } },
  };
}
