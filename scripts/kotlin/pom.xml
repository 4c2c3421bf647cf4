<?xml version="1.0" encoding="UTF-8"?>
<!-- Runs a class with the libraries of a profile: mvn -P PROFILE -DmainClass=NAME -Darguments="..." exec:exec -->
<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>
  <groupId>app.homeport</groupId>
  <artifactId>kotlin-tools</artifactId>
  <version>1.0.0</version>
  <packaging>pom</packaging>

  <properties>
    <classDirectory>${project.basedir}</classDirectory>
  </properties>

  <profiles>
    <profile>
      <id>kotlinc</id>
      <dependencies>
        <dependency>
          <groupId>org.jetbrains.kotlin</groupId>
          <artifactId>kotlin-compiler-embeddable</artifactId>
          <!-- The version that React Native builds with. -->
          <version>2.1.20</version>
        </dependency>
        <dependency>
          <groupId>com.squareup.okhttp3</groupId>
          <artifactId>okhttp</artifactId>
          <version>4.9.2</version>
        </dependency>
      </dependencies>
    </profile>
    <profile>
      <id>ktlint</id>
      <properties>
        <mainClass>com.pinterest.ktlint.Main</mainClass>
      </properties>
      <dependencies>
        <dependency>
          <groupId>com.pinterest.ktlint</groupId>
          <artifactId>ktlint-cli</artifactId>
          <version>1.8.0</version>
          <classifier>all</classifier>
          <exclusions>
            <exclusion>
              <groupId>*</groupId>
              <artifactId>*</artifactId>
            </exclusion>
          </exclusions>
        </dependency>
      </dependencies>
    </profile>
  </profiles>

  <build>
    <outputDirectory>${classDirectory}</outputDirectory>
    <plugins>
      <plugin>
        <groupId>org.codehaus.mojo</groupId>
        <artifactId>exec-maven-plugin</artifactId>
        <version>3.5.0</version>
        <configuration>
          <executable>${java.home}/bin/java</executable>
          <workingDirectory>${project.basedir}/../..</workingDirectory>
          <commandlineArgs>-XX:TieredStopAtLevel=1 -classpath %classpath ${mainClass} ${arguments}</commandlineArgs>
        </configuration>
      </plugin>
    </plugins>
  </build>
</project>
