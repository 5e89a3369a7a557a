#!/usr/bin/env bash
# Compiles and tests the sensor logic that imports no SDK class. Needs kotlinc, java and JUnit 4.
set -euo pipefail
cd "$(dirname "$0")/../.."

junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar}
output_directory=$(mktemp -d)
trap 'rm -r "$output_directory"' EXIT

kotlinc android/app/src/main/java/app/hexmile/sensor/core android/app/src/test/java \
  -Werror -classpath "$junit_classpath" -include-runtime -d "$output_directory/tests.jar"

test_classes=()
for test_file in android/app/src/test/java/app/hexmile/sensor/core/*Test.kt; do
  test_classes+=("app.hexmile.sensor.core.$(basename "$test_file" .kt)")
done
java -classpath "$output_directory/tests.jar:$junit_classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}"
