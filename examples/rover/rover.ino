// A two-motor rover for Tillerpad's Rover interface: Arduino Uno, HC-05 and an L298N or TB6612.
//
// HC-05 TXD goes to pin 0. Pin 1 goes to HC-05 RXD through a 1k/2k divider, as RXD takes 3.3 V.
// Unplug those two wires while you upload, because USB uses the same pins.
//
// Listens for   x -100..100, y -100..100, lights 0..100, horn 0|1, ping
// Reports       left and right (rpm), battery (V), range (cm), obstacle 0|1, lights

struct Motor {
  byte speedPin, forwardPin, backwardPin;
};

// If a wheel turns the wrong way, swap its last two pins.
const Motor LEFT_MOTOR = {5, 4, 7};
const Motor RIGHT_MOTOR = {6, 8, 12};
const byte LIGHTS_PIN = 9;
const byte HORN_PIN = 10;  // an active buzzer

// The rover drives without any of these sensors.
const byte LEFT_ENCODER_PIN = 2;
const byte RIGHT_ENCODER_PIN = 3;
const byte BATTERY_PIN = A0;  // through a divider of two 10k resistors, so 10 V at most
const byte RANGE_PIN = A1;    // a Sharp GP2Y0A21
const int SLOTS_PER_TURN = 20;
const int OBSTACLE_CM = 20;

// The phone sends "ping" every 200 ms. Out of range it can't send a stop, so silence means stop.
const unsigned long SILENCE_MS = 700;
const unsigned long REPORT_MS = 100;

int steering = 0;
int throttle = 0;
float lights = 0;
unsigned long lastHeardAt = 0;
unsigned long lastReportAt = 0;

struct Wheel {
  volatile unsigned int slots;  // counted since the last report
  bool backward;
  float rpm;
};

Wheel leftWheel, rightWheel;

// ---- Driving ----

// Power runs from -100 (full reverse) to 100 (full forward).
void runMotor(const Motor &motor, Wheel &wheel, int power) {
  power = constrain(power, -100, 100);
  digitalWrite(motor.forwardPin, power > 0);
  digitalWrite(motor.backwardPin, power < 0);
  analogWrite(motor.speedPin, map(abs(power), 0, 100, 0, 255));
  if (power != 0) wheel.backward = power < 0;
}

void drive(int newSteering, int newThrottle) {
  steering = newSteering;
  throttle = newThrottle;
  runMotor(LEFT_MOTOR, leftWheel, throttle + steering);
  runMotor(RIGHT_MOTOR, rightWheel, throttle - steering);
}

void setLights(float percent) {
  lights = percent;
  analogWrite(LIGHTS_PIN, percent * 255 / 100);
}

// ---- Listening ----

// To add a control of your own, add a line here.
void obey(const char *id, float value) {
  if (strcmp(id, "x") == 0) drive(constrain(value, -100, 100), throttle);
  else if (strcmp(id, "y") == 0) drive(steering, constrain(value, -100, 100));
  else if (strcmp(id, "lights") == 0) setLights(constrain(value, 0, 100));
  else if (strcmp(id, "horn") == 0) digitalWrite(HORN_PIN, value != 0);
  else if (strcmp(id, "ping") != 0) return;  // An unknown line is no sign of the phone.
  lastHeardAt = millis();
}

// Splits a line such as "x -40" into its id and its number.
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
  if (millis() - lastHeardAt > SILENCE_MS) {
    drive(0, 0);
    digitalWrite(HORN_PIN, LOW);
  }
}

// ---- Reporting ----

// Printing to a full buffer would make a stop wait, so the sketch listens until there is room.
void report(const char *id, float value, byte decimals) {
  while (Serial.availableForWrite() < 32) listen();
  Serial.print(id);
  Serial.print(' ');
  Serial.println(value, decimals);
}

void countLeftSlot() { leftWheel.slots++; }
void countRightSlot() { rightWheel.slots++; }

float measureRpm(Wheel &wheel) {
  noInterrupts();
  unsigned int slots = wheel.slots;
  wheel.slots = 0;
  interrupts();
  float rpm = slots * 60000.0 / REPORT_MS / SLOTS_PER_TURN;
  // Only a few slots pass between reports, so each count is blended with those before it.
  wheel.rpm += ((wheel.backward ? -rpm : rpm) - wheel.rpm) * 0.4;
  return wheel.rpm;
}

float readVolts(byte pin) { return analogRead(pin) * 5.0 / 1024; }

void reportReadings() {
  float rangeVolts = readVolts(RANGE_PIN);
  float range = 27 / constrain(rangeVolts, 0.3375, 2.7);  // it sees from 80 to 10 cm
  report("left", measureRpm(leftWheel), 0);
  report("right", measureRpm(rightWheel), 0);
  report("battery", readVolts(BATTERY_PIN) * 2, 2);
  report("range", range, 0);
  report("obstacle", range < OBSTACLE_CM, 0);
  report("lights", lights, 1);  // The slider follows this, so it is right after a reset too.
}

void setUpMotor(const Motor &motor) {
  pinMode(motor.speedPin, OUTPUT);
  pinMode(motor.forwardPin, OUTPUT);
  pinMode(motor.backwardPin, OUTPUT);
}

void setup() {
  Serial.begin(9600);
  setUpMotor(LEFT_MOTOR);
  setUpMotor(RIGHT_MOTOR);
  pinMode(LIGHTS_PIN, OUTPUT);
  pinMode(HORN_PIN, OUTPUT);
  pinMode(LEFT_ENCODER_PIN, INPUT_PULLUP);
  pinMode(RIGHT_ENCODER_PIN, INPUT_PULLUP);
  attachInterrupt(digitalPinToInterrupt(LEFT_ENCODER_PIN), countLeftSlot, RISING);
  attachInterrupt(digitalPinToInterrupt(RIGHT_ENCODER_PIN), countRightSlot, RISING);
}

// Keep delay() out of here: while the sketch waits, it can't hear a stop.
void loop() {
  listen();
  if (millis() - lastReportAt >= REPORT_MS) {
    lastReportAt = millis();
    reportReadings();
  }
}
