// A sketch as many tutorials write it: one line for each delay(100). A control that is being
// driven overflows its 64-byte receive buffer, so whole lines and parts of lines are lost.
// Each id has a pin, which is high while that id is away from rest.

#include <avr/sleep.h>

struct Axis {
  const char *prefix;
  int rest;
  byte pin;
};

const Axis AXES[] = {
  {"x ", 0, 2},   {"y ", 0, 3},   {"pan ", 0, 4}, {"lift ", 0, 5},
  {"u ", 128, 6}, {"v ", 128, 7}, {"sp ", 0, 9},
};
const byte LETTER_PIN = 8;

// delay() calls this. Dozing until the next interrupt lets the simulator skip the waiting.
void yield() { sleep_mode(); }

void setup() {
  Serial.begin(9600);
  for (const Axis &axis : AXES) pinMode(axis.pin, OUTPUT);
  pinMode(LETTER_PIN, OUTPUT);
}

void loop() {
  if (Serial.available()) {
    String line = Serial.readStringUntil('\n');
    for (const Axis &axis : AXES) {
      if (!line.startsWith(axis.prefix)) continue;
      digitalWrite(axis.pin, line.substring(strlen(axis.prefix)).toInt() != axis.rest);
    }
    if (line == "F") digitalWrite(LETTER_PIN, HIGH);
    if (line == "S") digitalWrite(LETTER_PIN, LOW);
  }
  delay(100);
}
