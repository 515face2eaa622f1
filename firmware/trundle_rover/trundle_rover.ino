// Example rover for Trundle: an Arduino Uno, an L298N and an HC-05 or HC-06 at 9600 baud.
// The wiring is in docs/rover.md. Unplug pins 0 and 1 before an upload.

// When true, the rover stops unless a command arrives every COMMAND_TIMEOUT_MS.
// Turn on "Repeat while moving" in the app's Configuration to use it.
const bool IS_COMMAND_TIMEOUT_ENABLED = false;
const unsigned long COMMAND_TIMEOUT_MS = 500;

const char FORWARD = 'w';
const char BACKWARD = 's';
const char LEFT = 'a';
const char RIGHT = 'd';
const char STOP = 'x';

// The module's STATE pin is high while a phone is connected. If it is not wired, the pull-up
// resistor holds this pin high.
const int STATE_PIN = 2;

const int LEFT_FORWARD_PIN = 4;    // L298N IN1
const int LEFT_BACKWARD_PIN = 5;   // L298N IN2
const int RIGHT_FORWARD_PIN = 6;   // L298N IN3
const int RIGHT_BACKWARD_PIN = 7;  // L298N IN4

char currentCommand = STOP;
unsigned long lastCommandTimeMs = 0;

// Each direction is 1 for forward, -1 for backward or 0 for off.
void setMotors(int leftDirection, int rightDirection) {
  digitalWrite(LEFT_FORWARD_PIN, leftDirection > 0);
  digitalWrite(LEFT_BACKWARD_PIN, leftDirection < 0);
  digitalWrite(RIGHT_FORWARD_PIN, rightDirection > 0);
  digitalWrite(RIGHT_BACKWARD_PIN, rightDirection < 0);
}

void applyCommand(char command, int leftDirection, int rightDirection, const char *reply) {
  lastCommandTimeMs = millis();
  if (command == currentCommand) return;

  currentCommand = command;
  setMotors(leftDirection, rightDirection);
  Serial.println(reply);
}

// Any other byte, such as a line ending, is ignored.
void handleByte(char receivedByte) {
  switch (receivedByte) {
    case FORWARD:  applyCommand(FORWARD, 1, 1, "going forward"); break;
    case BACKWARD: applyCommand(BACKWARD, -1, -1, "going backward"); break;
    case LEFT:     applyCommand(LEFT, -1, 1, "turning left"); break;
    case RIGHT:    applyCommand(RIGHT, 1, -1, "turning right"); break;
    case STOP:     applyCommand(STOP, 0, 0, "stopped"); break;
  }
}

void setup() {
  pinMode(STATE_PIN, INPUT_PULLUP);
  pinMode(LEFT_FORWARD_PIN, OUTPUT);
  pinMode(LEFT_BACKWARD_PIN, OUTPUT);
  pinMode(RIGHT_FORWARD_PIN, OUTPUT);
  pinMode(RIGHT_BACKWARD_PIN, OUTPUT);
  Serial.begin(9600);
}

void loop() {
  bool isLinkUp = digitalRead(STATE_PIN) == HIGH;

  if (Serial.available() > 0) {
    char receivedByte = Serial.read();
    // Without a link, the bytes are the module's own status text or left over from the phone.
    if (isLinkUp) handleByte(receivedByte);
  }

  bool hasTimedOut = IS_COMMAND_TIMEOUT_ENABLED && millis() - lastCommandTimeMs >= COMMAND_TIMEOUT_MS;
  if (!isLinkUp || hasTimedOut) handleByte(STOP);
}
