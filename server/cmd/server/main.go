// Command server prints the OpenAPI document.
package main

import (
	"log"
	"os"

	"yardlight/server/internal/api"
)

func main() {
	document, err := api.GenerateOpenAPI()
	if err == nil {
		_, err = os.Stdout.Write(document)
	}
	if err != nil {
		log.Fatal(err)
	}
}
