// A sensor rig for Tillerpad's Greenhouse interface: Arduino Uno, HC-05, a fan and a water pump.
//
// HC-05 TXD goes to pin 0. Pin 1 goes to HC-05 RXD through a 1k/2k divider, as RXD takes 3.3 V.
// Unplug those two wires while you upload, because USB uses the same pins.
//
// Listens for   fan 0..100, pump 0|1, hello
// Reports       inside and outside (degrees C), light (%), soil (%), dry 0|1

// Switch each motor with a logic-level MOSFET, and put a diode across it.
const byte FAN_PIN = 5;
const byte PUMP_PIN = 6;

const byte INSIDE_PIN = A0;   // a TMP36
const byte OUTSIDE_PIN = A1;  // a TMP36
const byte LIGHT_PIN = A2;    // a light-dependent resistor to 5 V, and 10k to ground
const byte SOIL_PIN = A3;     // a capacitive soil probe

// Measure your probe in dry air and in a glass of water.
const float SOIL_DRY_VOLTS = 3.0;
const float SOIL_WET_VOLTS = 1.4;
const int TOO_DRY_PERCENT = 30;

// The phone sends "hello" every 500 ms. Out of range it can't stop the pump, so silence does.
// The fan keeps its setting.
const unsigned long SILENCE_MS = 1500;
const unsigned long REPORT_MS = 250;

unsigned long lastHeardAt = 0;
unsigned long lastReportAt = 0;

// ---- Listening ----

// To add a control of your own, add a line here.
void obey(const char *id, long value) {
  if (strcmp(id, "fan") == 0) analogWrite(FAN_PIN, constrain(value, 0, 100) * 255 / 100);
  else if (strcmp(id, "pump") == 0) digitalWrite(PUMP_PIN, value != 0);
  else if (strcmp(id, "hello") != 0) return;  // noise on the wire is no sign of the phone
  lastHeardAt = millis();
}

// Splits a line such as "fan 40" into its id and its whole number.
void takeLine(char *line) {
  long value = 0;
  char *space = strchr(line, ' ');
  if (space) {
    char *rest;
    *space = '\0';
    value = strtol(space + 1, &rest, 10);
    if (*rest != '\0') return;  // a damaged line is ignored, never guessed at
  }
  obey(line, value);
}

// Takes the bytes that have arrived, and never waits for more.
void listen() {
  static char line[32];
  static byte length = 0;
  while (Serial.available()) {
    char next = Serial.read();
    if (next == '\n' || next == '\r') {
      if (length < sizeof line) {  // otherwise it was too long
        line[length] = '\0';
        takeLine(line);
      }
      length = 0;
    } else if (length < sizeof line) {
      line[length++] = next;
    }
  }
}

// ---- Reporting ----

// Printing to a full buffer would wait, and a stop would wait with it, so such a line is skipped.
void report(const char *id, float value, byte decimals) {
  String line = String(id) + ' ' + String(value, decimals);
  if (Serial.availableForWrite() >= (int)line.length() + 2) Serial.println(line);
}

float readVolts(byte pin) { return analogRead(pin) * 5.0 / 1024; }

// A voltage that no TMP36 gives is printed as "nan", which leaves a gap in the plot.
float readCelsius(byte pin) {
  float celsius = (readVolts(pin) - 0.5) * 100;
  return celsius < -40 || celsius > 125 ? NAN : celsius;
}

void reportReadings() {
  float soil = (SOIL_DRY_VOLTS - readVolts(SOIL_PIN)) / (SOIL_DRY_VOLTS - SOIL_WET_VOLTS) * 100;
  report("inside", readCelsius(INSIDE_PIN), 1);
  report("outside", readCelsius(OUTSIDE_PIN), 1);
  report("light", readVolts(LIGHT_PIN) / 5 * 100, 0);
  report("soil", soil, 0);
  report("dry", soil < TOO_DRY_PERCENT, 0);
}

void setup() {
  Serial.begin(9600);
  pinMode(FAN_PIN, OUTPUT);
  pinMode(PUMP_PIN, OUTPUT);
}

// Keep delay() out of here: while the sketch waits, it can't hear a stop.
void loop() {
  listen();
  if (millis() - lastHeardAt > SILENCE_MS) digitalWrite(PUMP_PIN, LOW);
  if (millis() - lastReportAt >= REPORT_MS) {
    lastReportAt = millis();
    reportReadings();
  }
}
