// Package randomcode generates and normalizes the short codes that users type.
package randomcode

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"unicode"
)

// Generate returns length uniformly random characters of the ASCII string alphabet.
func Generate(alphabet string, length int) (string, error) {
	code := make([]byte, length)
	for position := range code {
		index, err := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		if err != nil {
			return "", fmt.Errorf("generate random code: %w", err)
		}
		code[position] = alphabet[index.Int64()]
	}
	return string(code), nil
}

// Normalize uppercases input and removes spaces, dashes and the invisible format characters
// that text pasted from a message can carry.
func Normalize(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}
