// A speed controller for Tillerpad's Motor tuning interface: Arduino Uno, HC-05, an L298N or TB6612,
// and a geared motor with an encoder.
//
// HC-05 TXD goes to pin 0. Pin 1 goes to HC-05 RXD through a 1k/2k divider, as RXD takes 3.3 V.
// Unplug those two wires while you upload, because USB uses the same pins.
//
// Listens for   set 0..200 (rpm), kp 0..5, ki 0..0.3, run 0|1, tune
// Reports       speed and target (rpm), power (%), and set, kp, ki and run

// If the motor turns the wrong way, swap FORWARD_PIN and BACKWARD_PIN.
const byte POWER_PIN = 5;
const byte FORWARD_PIN = 4;
const byte BACKWARD_PIN = 7;
const byte ENCODER_PIN = 2;
const float PULSES_PER_TURN = 11 * 34;  // The encoder's pulses times the gear ratio.

// The phone sends "tune" every 200 ms. Out of range it can't send a stop, so silence means stop.
// The app is also silent while another screen, such as the full-screen plot, hides its Stop button.
const unsigned long SILENCE_MS = 700;
const unsigned long STEP_MS = 20;
const unsigned long STANDSTILL_MICROS = 100000;
const byte AVERAGED_STEPS = 7;  // More steps give a steadier speed reading, but a later one.

// The phone sets these. They start at the start values of its controls.
float setRpm = 120;
float kp = 0.5;    // Percent of power for each rpm of error.
float ki = 0.035;  // Percent of power that is added in each step, for each rpm of error.
bool running = false;

float rpm = 0;
float power = 0;
float integral = 0;
volatile unsigned int pulses = 0;
volatile unsigned long lastPulseAt = 0;
unsigned long lastHeardAt = 0;
unsigned long lastStepAt = 0;

// ---- Controlling ----

void countPulse() {
  pulses++;
  lastPulseAt = micros();
}

// Timing the pulses gives a much finer speed than counting them does.
float measureRpm() {
  static unsigned long previousPulseAt = 0;
  static float measured = 0;
  noInterrupts();
  unsigned int count = pulses;
  unsigned long pulseAt = lastPulseAt;
  pulses = 0;
  interrupts();
  if (count > 0) measured = count / PULSES_PER_TURN * 60e6 / (pulseAt - previousPulseAt);
  else if (micros() - pulseAt > STANDSTILL_MICROS) measured = 0;
  previousPulseAt = pulseAt;
  return measured;
}

float averageRpm() {
  static float recent[AVERAGED_STEPS];
  static byte oldest = 0;
  recent[oldest] = measureRpm();
  oldest = (oldest + 1) % AVERAGED_STEPS;
  float sum = 0;
  for (float value : recent) sum += value;
  return sum / AVERAGED_STEPS;
}

// A PI controller. kp reacts to the error now, and ki removes the error that remains.
void control() {
  rpm = averageRpm();
  float error = setRpm - rpm;
  bool driving = running && setRpm > 0;
  integral = driving ? constrain(integral + ki * error, 0, 100) : 0;
  power = driving ? constrain(kp * error + integral, 0, 100) : 0;
  analogWrite(POWER_PIN, power * 255 / 100);
}

// ---- Listening ----

// To add a control of your own, add a line here.
void obey(const char *id, float value) {
  if (strcmp(id, "set") == 0) setRpm = constrain(value, 0, 200);
  else if (strcmp(id, "kp") == 0) kp = constrain(value, 0, 5);
  else if (strcmp(id, "ki") == 0) ki = constrain(value, 0, 0.3);
  else if (strcmp(id, "run") == 0) running = value == 1;
  else if (strcmp(id, "tune") != 0) return;  // An unknown line is no sign of the phone.
  lastHeardAt = millis();
}

// Splits a line such as "ki 0.035" into its id and its number.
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
  if (millis() - lastHeardAt > SILENCE_MS) running = false;
}

// ---- Reporting ----

// Printing to a full buffer would make the controller wait, so such a line is skipped.
void report(const char *id, float value, byte decimals) {
  if (Serial.availableForWrite() < 20) return;
  Serial.print(id);
  Serial.print(' ');
  Serial.println(value, decimals);
}

// The readings go out in every third step. Between them go the settings, one at a time, so that
// the sliders and the switch are right after a reset or a silence too.
void reportSome() {
  static byte step = 0;
  if (step % 3 == 0) {
    report("speed", rpm, 1);
    report("target", running ? setRpm : 0, 1);
    report("power", power, 0);
  }
  if (step == 2) report("set", setRpm, 2);
  if (step == 8) report("kp", kp, 4);
  if (step == 14) report("ki", ki, 5);
  if (step == 20) report("run", running, 0);
  step = (step + 1) % 24;
}

void setup() {
  Serial.begin(9600);
  pinMode(POWER_PIN, OUTPUT);
  pinMode(FORWARD_PIN, OUTPUT);
  pinMode(BACKWARD_PIN, OUTPUT);
  digitalWrite(FORWARD_PIN, HIGH);
  pinMode(ENCODER_PIN, INPUT_PULLUP);
  attachInterrupt(digitalPinToInterrupt(ENCODER_PIN), countPulse, RISING);
}

// Keep delay() out of here: while the sketch waits, it can't hear a stop.
void loop() {
  listen();
  if (millis() - lastStepAt >= STEP_MS) {
    lastStepAt += STEP_MS;
    control();
    reportSome();
  }
}
