import { type Code, stringLiteral } from './cpp';

export type BoardId = 'uno' | 'softwareSerial' | 'esp32';

/** Program memory and RAM, in bytes. */
export interface Memory {
  flash: number;
  ram: number;
}

/** All that differs between the boards that a sketch can be made for. */
export interface Board {
  title: string;
  summary: string;
  /** Each pin of the module, with the pin of the board that it goes to. */
  wires: [module: string, board: string, through?: string][];
  wiringNotes: string[];
  /** The highest module speed that the board can keep up with. */
  maxBaudRate: number;
  memory: Memory;
  pins: { led: string; analog: string[]; digital: number[]; pwm: number[] };
  analogMax: number;
  /** What the sketch reads from, and what it prints to. */
  input: string;
  output: string;
  /** An Uno keeps fixed texts in flash, so C's string functions need a suffix and a cast. */
  text: { type: string; literal: (text: string) => string; suffix: string; cast: string };
  declarations: Code;
  begin: (name: string, baudRate: number) => string;
  /** What printing needs: its definitions, and the code before each line and after each round. */
  reporting: { definitions: (baudRate: number) => Code; beforeLine: Code; afterRound: string[] };
}

/** No report is longer than this, with its line end. */
export const MAX_REPORT_BYTES = 40;

const moduleWires = (rx: number, tx: number): Board['wires'] => [
  ['VCC', '5V'],
  ['GND', 'GND'],
  ['TXD', `pin ${rx}`],
  ['RXD', `pin ${tx}`, 'divider'],
];

const dividerNote = (tx: number) =>
  `RXD needs a 3.3 V divider: a 1k resistor from pin ${tx} to RXD, and 2k from RXD to GND.`;

const uno: Board = {
  title: 'Uno or Nano',
  summary: 'An HC-05 or HC-06 on pins 0 and 1',
  wires: moduleWires(0, 1),
  wiringNotes: [dividerNote(1), 'Unplug pins 0 and 1 while you upload.'],
  maxBaudRate: Infinity,
  // The Nano's bootloader leaves less flash than the Uno's.
  memory: { flash: 30_720, ram: 2048 },
  pins: {
    led: 'LED_BUILTIN',
    analog: ['A0', 'A1', 'A2', 'A3', 'A4', 'A5'],
    digital: [2, 4, 7, 8, 12],
    pwm: [5, 6, 9, 3],
  },
  analogMax: 1023,
  input: 'Serial',
  output: 'Serial',
  text: {
    type: 'const __FlashStringHelper *',
    literal: (text) => `F(${stringLiteral(text)})`,
    suffix: '_P',
    cast: '(PGM_P)',
  },
  declarations: false,
  begin: (_, baudRate) => `Serial.begin(${baudRate});`,
  reporting: {
    definitions: () => false,
    beforeLine: `do readPhone(); while (Serial.availableForWrite() < ${MAX_REPORT_BYTES});  // Listen until there is room.`,
    afterRound: [],
  },
};

const softwareReporter = (baudRate: number) => `\
// SoftwareSerial can't receive while it prints, and could lose a stop that way. So reports go
// through this printer, which gives up its line as soon as the phone sends anything.
struct Reporter : Print {
  static const unsigned int BIT_MICROS = 1000000 / ${baudRate};
  bool interrupted = false;

  size_t write(uint8_t data) {
    unsigned int bits = (data | 0x100) << 1;  // A start bit, eight data bits and a stop bit.
    unsigned int bitStart = micros();
    for (; bits && !interrupted; bits >>= 1, bitStart += BIT_MICROS) {
      digitalWrite(TX_PIN, bits & 1);
      while ((unsigned int)micros() - bitStart < BIT_MICROS) {}
      interrupted = phone.peek() >= 0;
    }
    digitalWrite(TX_PIN, HIGH);
    return !interrupted;
  }
} reporter;

// Listens until the phone pauses. A line that was given up is marked, so the app ignores it.
void startReport() {
  while (true) {
    do readPhone(); while (millis() - lastByteAt < 3);
    if (!reporter.interrupted) return;
    reporter.interrupted = false;
    reporter.println(F("(cut)"));
  }
}`;

const softwareSerial: Board = {
  ...uno,
  title: 'SoftwareSerial',
  summary: 'An Uno or Nano, with USB left free',
  wires: moduleWires(10, 11),
  wiringNotes: [dividerNote(11), 'Some readings are skipped while you drive.'],
  maxBaudRate: 19_200,
  input: 'phone',
  output: 'reporter',
  declarations: `\
#include <SoftwareSerial.h>

const byte RX_PIN = 10, TX_PIN = 11;
SoftwareSerial phone(RX_PIN, TX_PIN);`,
  begin: (_, baudRate) => `phone.begin(${baudRate});`,
  reporting: { definitions: softwareReporter, beforeLine: 'startReport();', afterRound: [] },
};

const esp32: Board = {
  title: 'ESP32',
  summary: 'The original ESP32, with its own Bluetooth',
  wires: [],
  wiringNotes: [
    'There is nothing to wire.',
    'The S2, S3, C3 and C6 have no classic Bluetooth, and do not work.',
  ],
  maxBaudRate: Infinity,
  memory: { flash: Infinity, ram: Infinity },
  // The generic board defines no LED_BUILTIN. The analogue pins are ADC1's, which no radio uses.
  pins: {
    led: 'LED_PIN',
    analog: ['34', '35', '32', '33', '36', '39'],
    digital: [4, 18, 19, 21, 22],
    pwm: [25, 26, 27, 23],
  },
  analogMax: 4095,
  input: 'phone',
  output: 'reports',
  text: { type: 'const char *', literal: stringLiteral, suffix: '', cast: '' },
  declarations: `\
#include <BluetoothSerial.h>
#include <StreamString.h>

const byte LED_PIN = 2;  // The built-in LED of most ESP32 boards.
BluetoothSerial phone;`,
  begin: (name) => `phone.begin(${stringLiteral(name)});  // Pair the phone with this name.`,
  reporting: {
    definitions: () => `\
// BluetoothSerial makes the sketch wait once 32 writes are queued, so reports are sent together.
StreamString reports;`,
    beforeLine: false,
    afterRound: ['phone.print(reports.c_str());', 'reports.remove(0);'],
  },
};

export const BOARDS: Record<BoardId, Board> = { uno, softwareSerial, esp32 };
