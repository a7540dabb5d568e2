// A car for Tillerpad's One-letter car interface: Arduino Uno, HC-05 and an L298N or TB6612.
//
// HC-05 TXD goes to pin 0. Pin 1 goes to HC-05 RXD through a 1k/2k divider, as RXD takes 3.3 V.
// Unplug those two wires while you upload, because USB uses the same pins.
//
// Listens for   F (forward), B (back), L (left), R (right), S (stop), with nothing between them
// Reports       battery (V)

struct Motor {
  byte speedPin, forwardPin, backwardPin;
};

// If a wheel turns the wrong way, swap its last two pins.
const Motor LEFT_MOTOR = {5, 4, 7};
const Motor RIGHT_MOTOR = {6, 8, 12};
const byte BATTERY_PIN = A0;  // through a divider of two 10k resistors, so 10 V at most

const int DRIVE_POWER = 255;
const int TURN_POWER = 150;

// A held button repeats its letter every 200 ms. Out of range the phone can't send S, so silence
// means stop.
const unsigned long SILENCE_MS = 700;
const unsigned long REPORT_MS = 100;
const int REPORT_BYTES = 15;

unsigned long lastHeardAt = 0;
unsigned long lastReportAt = 0;

// Power runs from -255 (full reverse) to 255 (full forward).
void runMotor(const Motor &motor, int power) {
  digitalWrite(motor.forwardPin, power > 0);
  digitalWrite(motor.backwardPin, power < 0);
  analogWrite(motor.speedPin, abs(power));
}

void drive(int left, int right) {
  runMotor(LEFT_MOTOR, left);
  runMotor(RIGHT_MOTOR, right);
}

// To add a letter of your own, add a line here.
void obey(char letter) {
  switch (letter) {
    case 'F': drive(DRIVE_POWER, DRIVE_POWER); break;
    case 'B': drive(-DRIVE_POWER, -DRIVE_POWER); break;
    case 'L': drive(-TURN_POWER, TURN_POWER); break;
    case 'R': drive(TURN_POWER, -TURN_POWER); break;
    case 'S': drive(0, 0); break;
    default: return;  // An unknown letter is no sign of the phone.
  }
  lastHeardAt = millis();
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
}

// Keep delay() out of here: while the sketch waits, it can't hear a stop.
void loop() {
  while (Serial.available()) obey(Serial.read());
  if (millis() - lastHeardAt > SILENCE_MS) drive(0, 0);

  // Printing to a full buffer would wait, and a stop would wait with it.
  if (millis() - lastReportAt >= REPORT_MS && Serial.availableForWrite() >= REPORT_BYTES) {
    lastReportAt = millis();
    Serial.print("battery ");
    Serial.println(analogRead(BATTERY_PIN) * 10.0 / 1024);
  }
}
