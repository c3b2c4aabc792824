"""Synthesis of the app's sounds: `dev/python.sh -m jaras_dev.generate_sounds`."""

import math
import struct
import wave
from pathlib import Path
from typing import NamedTuple

OUTPUT_DIRECTORY = Path(__file__).parents[2] / "mobile" / "assets" / "sounds"
SAMPLE_RATE = 22_050
PEAK_AMPLITUDE = 31_000
ATTACK_SECONDS = 0.002
FADE_OUT_SECONDS = 0.15
# A struck bell has inharmonic partials: (frequency ratio, amplitude, decay rate per second).
PARTIALS = [(1.0, 1.0, 3.2), (1.004, 0.4, 3.0), (2.0, 0.35, 5.0), (2.76, 0.3, 7.0), (4.1, 0.1, 12)]


class Note(NamedTuple):
    start_seconds: float
    frequency: float


class Sound(NamedTuple):
    duration_seconds: float
    notes: list[Note]


SOUNDS_BY_FILE_NAME = {
    # A notification plays its file once, so this one repeats its phrase three times.
    "new_order.wav": Sound(
        5.4,
        [
            Note(repetition * 1.8 + index * 0.16, frequency)
            for repetition in range(3)
            for index, frequency in enumerate([1318.5, 1661.2, 1975.5, 1975.5])
        ],
    ),
    "overdue.wav": Sound(1.1, [Note(0, 987.8), Note(0.22, 698.5)]),
    "update.wav": Sound(0.7, [Note(0, 1318.5)]),
}


def compute_note_amplitude(note: Note, time_seconds: float) -> float:
    elapsed_seconds = time_seconds - note.start_seconds
    if elapsed_seconds < 0:
        return 0
    phase = math.tau * note.frequency * elapsed_seconds
    return min(1, elapsed_seconds / ATTACK_SECONDS) * sum(
        amplitude * math.exp(-decay_rate * elapsed_seconds) * math.sin(ratio * phase)
        for ratio, amplitude, decay_rate in PARTIALS
    )


def synthesize_samples(sound: Sound) -> list[int]:
    """Return 16-bit samples that start and end at zero, so that a loop has no click."""
    amplitudes = []
    for index in range(round(sound.duration_seconds * SAMPLE_RATE)):
        time_seconds = index / SAMPLE_RATE
        gain = min(1, (sound.duration_seconds - time_seconds) / FADE_OUT_SECONDS)
        amplitudes.append(
            gain * sum(compute_note_amplitude(note, time_seconds) for note in sound.notes)
        )
    scale = PEAK_AMPLITUDE / max(abs(amplitude) for amplitude in amplitudes)
    return [round(amplitude * scale) for amplitude in amplitudes]


def write_sound_files() -> None:
    for file_name, sound in SOUNDS_BY_FILE_NAME.items():
        samples = synthesize_samples(sound)
        with wave.open(str(OUTPUT_DIRECTORY / file_name), "wb") as output_file:
            output_file.setnchannels(1)
            output_file.setsampwidth(2)
            output_file.setframerate(SAMPLE_RATE)
            output_file.writeframes(struct.pack(f"{len(samples)}h", *samples))


if __name__ == "__main__":
    write_sound_files()
