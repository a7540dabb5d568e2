// A sensor rig for Tillerpad's Greenhouse interface: Arduino Uno, HC-05, a fan and a water pump.
//
// HC-05 TXD goes to pin 0. Pin 1 goes to HC-05 RXD through a 1k/2k divider, as RXD takes 3.3 V.
// Unplug those two wires while you upload, because USB uses the same pins.
//
// Listens for   fan 0..100, pump 0|1, hello
// Reports       inside and outside (degrees C), light (%), soil (%), dry 0|1, fan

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

float fan = 0;
unsigned long lastHeardAt = 0;
unsigned long lastReportAt = 0;

void setFan(float percent) {
  fan = percent;
  analogWrite(FAN_PIN, percent * 255 / 100);
}

// ---- Listening ----

// To add a control of your own, add a line here.
void obey(const char *id, float value) {
  if (strcmp(id, "fan") == 0) setFan(constrain(value, 0, 100));
  else if (strcmp(id, "pump") == 0) digitalWrite(PUMP_PIN, value != 0);
  else if (strcmp(id, "hello") != 0) return;  // An unknown line is no sign of the phone.
  lastHeardAt = millis();
}

// Splits a line such as "fan 37.5" into its id and its number.
void takeLine(char *line) {
  float value = 0;
  char *space = strchr(line, ' ');
  if (space) {
    char *end;
    *space = '\0';
    value = strtod(space + 1, &end);
    if (end == space + 1 || *end != '\0' || !isfinite(value)) return;  // The line is damaged.
  }
  obey(line, value);
}

// Takes the bytes that have arrived, never waits for more, and notices silence.
void listen() {
  static char line[32];
  static byte length = 0;
  static unsigned long lastByteAt = 0;
  while (Serial.available()) {
    char next = Serial.read();
    lastByteAt = millis();
    if (next == '\n' || next == '\r') {
      if (length < sizeof line) {  // A longer line is ignored.
        line[length] = '\0';
        takeLine(line);
      }
      length = 0;
    } else if (length < sizeof line) {
      line[length++] = next;
    }
  }
  if (millis() - lastByteAt > SILENCE_MS) length = 0;  // Forget half a line from a lost link.
  if (millis() - lastHeardAt > SILENCE_MS) digitalWrite(PUMP_PIN, LOW);
}

// ---- Reporting ----

// Printing to a full buffer would make a stop wait, so the sketch listens until there is room.
void report(const char *id, float value, byte decimals) {
  while (Serial.availableForWrite() < 32) listen();
  Serial.print(id);
  Serial.print(' ');
  Serial.println(value, decimals);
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
  report("fan", fan, 1);  // The slider follows this, so it is right after a reset too.
}

void setup() {
  Serial.begin(9600);
  pinMode(FAN_PIN, OUTPUT);
  pinMode(PUMP_PIN, OUTPUT);
}

// Keep delay() out of here: while the sketch waits, it can't hear a stop.
void loop() {
  listen();
  if (millis() - lastReportAt >= REPORT_MS) {
    lastReportAt = millis();
    reportReadings();
  }
}
